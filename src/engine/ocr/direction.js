// Finds which way each line runs, and gives it its first reading.
import {shareOf} from './probe.js';
import {lengthOf, thicknessOf, turned} from './quads.js';

// Beyond this shape a quad is a line; below it, it may be a single glyph.
const LINE_ASPECT = 2.6;
const GLYPH_ASPECT = 1.4;
const VOTERS = 5;
const SUSPECT_SHARE = 0.35;

const tallness = quad => thicknessOf(quad) / lengthOf(quad);
const span = quad => Math.max(lengthOf(quad), thicknessOf(quad));
const probesOf = readings => readings.map(({probe}) => probe);
const invertedShare = readings => shareOf(probesOf(readings), 'inverted');
const worthOf = ({glyphs}) =>
  glyphs.reduce((sum, {confidence}) => sum + confidence ** 3, 0);

export const isStacked = (...readings) =>
  shareOf(probesOf(readings), 'stacked') > SUSPECT_SHARE;

/** Gives a function that reads [quad, quarter turns] pairs, none of them twice. */
const createReader = (ocr, frame) => {
  const known = new Map();
  const slotOf = ([quad, turn]) => {
    if (!known.has(quad)) {
      known.set(quad, []);
    }
    return (known.get(quad)[turn % 4] ??= {quad: turned(quad, turn)});
  };
  return async (wanted, likelyNext = []) => {
    // Each cut is handed the whole frame, so strips that may be needed next are cut along.
    const uncut = [...new Set([...wanted, ...likelyNext].map(slotOf))].filter(
      ({strip}) => !strip,
    );
    const strips = await ocr.cut(
      frame,
      uncut.map(({quad}) => quad),
    );
    uncut.forEach((slot, i) => (slot.strip = strips[i]));
    const readings = wanted.map(slotOf);
    for (const reading of readings.filter(({glyphs}) => !glyphs)) {
      Object.assign(reading, await ocr.recognize(reading.strip, 'tiny'));
    }
    return readings;
  };
};

/** The turns to try for a quad on a page that is turned by `pageTurn`, the likeliest first. */
const turnsFor = (quad, pageTurn) => {
  const across = pageTurn % 2 ? 1 / tallness(quad) : tallness(quad);
  if (across > LINE_ASPECT) {
    return [pageTurn + 1];
  }
  return across > GLYPH_ASPECT ? [pageTurn, pageTurn + 1] : [pageTurn];
};

const triesFor = (quads, pageTurn) =>
  quads.flatMap(quad => turnsFor(quad, pageTurn).map(turn => [quad, turn]));

/** How many quarter turns clockwise the page lies, as its longest lines tell. */
const pageTurnOf = async (read, quads) => {
  const tall = quads.filter(quad => tallness(quad) > GLYPH_ASPECT);
  const wide = quads.filter(quad => tallness(quad) < 1 / GLYPH_ASPECT);
  const weight = list =>
    list.reduce(
      (sum, quad) => sum + Math.abs(lengthOf(quad) - thicknessOf(quad)),
      0,
    );
  const turn = weight(tall) > weight(wide) ? 1 : 0;
  const voters = (turn ? tall : wide)
    .sort((a, b) => span(b) - span(a))
    .slice(0, VOTERS);
  const vote = (by, next) =>
    read(
      voters.map(quad => [quad, by]),
      next,
    );

  const ahead = await vote(turn, triesFor(quads, turn));
  if (
    invertedShare(ahead) > SUSPECT_SHARE &&
    invertedShare(await vote(turn + 2)) < invertedShare(ahead) / 2
  ) {
    return turn + 2;
  }
  // Columns of upright glyphs, or a few lone tall digits, are on an upright page.
  const sideways =
    turn && !isStacked(...ahead) && ahead.some(({glyphs}) => glyphs.length > 1);
  return sideways ? 1 : 0;
};

/** Gives {quad, strip, glyphs, probe} for each quad, with the quad in its text's own order. */
export const firstReadings = async (ocr, frame, quads) => {
  const read = createReader(ocr, frame);
  const pageTurn = await pageTurnOf(read, quads);
  await read(triesFor(quads, pageTurn));

  const chosen = [];
  for (const quad of quads) {
    const tries = triesFor([quad], pageTurn);
    const [usual, other] = await read(tries);
    const best = other && worthOf(other) > worthOf(usual) + 0.5 ? 1 : 0;
    chosen.push({quad, turn: tries[best][1], reading: best ? other : usual});
  }
  // A line across the page's direction may run either way.
  const doubted = chosen.filter(
    ({turn, reading}) =>
      turn !== pageTurn && invertedShare([reading]) > SUSPECT_SHARE,
  );
  const flipped = await read(doubted.map(({quad, turn}) => [quad, turn + 2]));
  doubted.forEach((choice, i) => {
    if (invertedShare([flipped[i]]) < invertedShare([choice.reading]) / 2) {
      choice.reading = flipped[i];
    }
  });
  return chosen.map(({reading}) => reading);
};
