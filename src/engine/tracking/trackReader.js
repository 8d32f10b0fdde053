// Runs the recognition models over tracks. Each step gives the tracks as they are afterwards.
import {mendLines, readLabels, readLines} from '../ocr/index.js';
import {turned} from '../ocr/quads.js';
import {aspectOf} from './places.js';
import {addReading, createTrack, hasText, lineOfTrack} from './track.js';

const runOf = ([start, end]) => [end[0] - start[0], end[1] - start[1]];

/** A function that turns a quad to run as the lines read so far do. A short line cannot tell by itself. */
const pageTurner = tracks => {
  const page = [0, 0];
  for (const {quad} of tracks.filter(
    track => hasText(track) && !track.line.vertical,
  )) {
    const run = runOf(quad);
    const weight = aspectOf(quad) ** 2 / Math.hypot(...run);
    page[0] += weight * run[0];
    page[1] += weight * run[1];
  }
  const agreementOf = quad => {
    const run = runOf(quad);
    return (run[0] * page[0] + run[1] * page[1]) / Math.hypot(...run);
  };
  return quad =>
    [1, 2, 3]
      .map(quarters => turned(quad, quarters))
      .reduce(
        (best, next) => (agreementOf(next) > agreementOf(best) ? next : best),
        quad,
      );
};

export const createTrackReader = (
  ocr,
  frame,
  {currency, isAtRest, now, nextId},
) => ({
  /** Reads the `due` tracks for their prices. */
  async read(tracks, due, {quick}) {
    const turnToPage = pageTurner(tracks);
    const quads = due.map(({quad, line}) => (line ? quad : turnToPage(quad)));
    const lines = await readLines(ocr, frame, quads, {currency, quick});
    const replaced = new Set(due.flatMap(({replaces}) => replaces));
    due.forEach((track, i) =>
      addReading(track, lines[i], {frame, now, isHasty: quick || !isAtRest}),
    );
    return tracks.filter(track => !replaced.has(track));
  },

  /** Repairs numbers that the detector cut up, which takes the whole page to see. */
  async mend(tracks) {
    const trackOf = new Map(
      tracks.filter(hasText).map(track => [lineOfTrack(track), track]),
    );
    const lines = await mendLines(ocr, frame, [...trackOf.keys()], {currency});
    const mended = lines.map(line => {
      if (trackOf.has(line)) {
        return trackOf.get(line);
      }
      const track = {...createTrack(nextId(), line.quad, []), isMended: true};
      addReading(track, line, {frame, now, isHasty: !isAtRest});
      return track;
    });
    return [...mended, ...tracks.filter(track => !hasText(track))];
  },

  /** Reads the words of the `due` tracks for translation. */
  async readWords(due) {
    const lines = await readLabels(
      ocr,
      frame,
      due.map(track => lineOfTrack(track)),
      {currency},
    );
    due.forEach((track, i) => (track.words = lines[i]));
  },
});
