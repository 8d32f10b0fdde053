// Turns the tracks' readings into prices that are tied to their tracks.
import {textOf} from '../ocr/glyphs.js';
import {
  boxAround,
  lengthOf,
  middleOf,
  placeIn,
  thicknessOf,
} from '../ocr/quads.js';
import {findPrices, relabelPrices} from '../prices/index.js';
import {tallyOf} from './ballot.js';
import {aspectOf, boxesMeet, isInBox, sizeOf} from './places.js';
import {hasText, lineOfTrack} from './track.js';

// In thicknesses of the line: a price nearer than this to the frame's edge may go on beyond it.
// Half a digit is often not read at all, so an end that is a digit needs more room than a sign.
const EDGE_ROOM = {digit: 0.7, sign: 0.1};
const PIECE_ASPECT = 2.5;
const WHOLE_LINE = {start: 0, end: 1};

const cornersOf = ({x, y, width, height}) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** A price's glyphs in its line, and any digits that run on from them. */
const glyphsOf = ({span: [from, to]}, {chars}) => {
  const isInside = ({start, end}) =>
    start + end > 2 * from && start + end < 2 * to;
  const runsOn = glyph => glyph && /[\p{N}., ]/u.test(glyph.char);
  const own = chars.filter(isInside);
  let [first, last] = [
    chars.indexOf(own[0]),
    chars.indexOf(own[own.length - 1]),
  ];
  while (runsOn(chars[first]) && runsOn(chars[first - 1])) {
    first--;
  }
  while (runsOn(chars[last]) && runsOn(chars[last + 1])) {
    last++;
  }
  return own.length
    ? {own, ends: [chars[first], chars[last]]}
    : {own: chars, ends: [chars[0], chars[chars.length - 1]]};
};

const isClearOfEdges = ([first, last], {quad, readable}) => {
  const roomAt = ({char}) =>
    (EDGE_ROOM[/[\p{N}., ]/u.test(char) ? 'digit' : 'sign'] *
      thicknessOf(quad)) /
    lengthOf(quad);
  return (
    first.start - roomAt(first) > readable.start &&
    last.end + roomAt(last) < readable.end
  );
};

/** Finds the prices among the tracks, and marks the tracks that hold them. */
export const interpret = (allTracks, {currency, premium}) => {
  const tracks = allTracks
    .filter(track =>
      track.line
        ? hasText(track)
        : !track.replaces.some(old => allTracks.includes(old)),
    )
    .sort((a, b) => a.quad[0][1] - b.quad[0][1]);
  const lines = tracks.map(track => lineOfTrack(track));
  const {items, pageCurrency} = findPrices(lines, {currency, premium});
  const labelled = tracks.some(({words}) => words)
    ? relabelPrices(
        items,
        tracks.map(track => lineOfTrack(track, track.words ?? track.line)),
        {premium},
      )
    : items;

  const shortLines = tracks.filter(({quad}) => aspectOf(quad) < PIECE_ASPECT);
  const unreadShort = shortLines.filter(({line}) => !line);
  allTracks.forEach(track => (track.priced = []));
  const prices = labelled.map(item => {
    const track = tracks[item.lineIndex];
    const [start, end] = item.span;
    // A sign or cents may stand in a box of their own.
    const pieces = shortLines.filter(
      other =>
        other !== track &&
        other.line &&
        isInBox(middleOf(other.quad), item.box),
    );
    track.priced.push({start, end});
    pieces.forEach(piece => piece.priced.push(WHOLE_LINE));
    const {own, ends} = glyphsOf(item, track.line);
    return {
      item,
      tallies: [
        tallyOf(track.ballot, textOf(own)),
        ...pieces.map(({ballot, line}) => tallyOf(ballot, line.text)),
      ].filter(Boolean),
      track,
      parts: [track, ...pieces],
      corners: cornersOf(item.box).map(corner => placeIn(track.quad, corner)),
      isWhole: isClearOfEdges(ends, track),
      mayHaveCents: unreadShort.some(({quad}) =>
        boxesMeet(item.box, boxAround(quad), sizeOf(track.quad) / 2),
      ),
    };
  });
  return {prices, pageCurrency};
};
