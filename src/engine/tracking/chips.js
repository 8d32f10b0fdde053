// Turns the tracks' readings into prices, and the prices into chips that keep their identity.
import {
  boxAround,
  lengthOf,
  middleOf,
  placeIn,
  pointIn,
  thicknessOf,
} from '../ocr/quads.js';
import {findPrices, relabelPrices} from '../prices/index.js';
import {aspectOf, boxesMeet, isInBox, sizeOf} from './places.js';
import {hasText, isLost, lineOfTrack} from './track.js';

// One reading this sure is shown at once. Any other waits for a second that agrees.
const SURE_AT_ONCE = 0.9;
// In thicknesses of the line: a price nearer than this to the frame's edge may go on beyond it.
// Half a digit is often not read at all, so an end that is a digit needs more room than a sign.
const EDGE_ROOM = {digit: 0.6, sign: 0.1};
const WHOLE_LINE = {start: 0, end: 1};

const cornersOf = ({x, y, width, height}) => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

const isClearOfEdges = ({priceText, span: [start, end]}, {quad, readable}) => {
  const roomAt = outermost =>
    (EDGE_ROOM[/[\p{N}.,]/u.test(outermost) ? 'digit' : 'sign'] *
      thicknessOf(quad)) /
    lengthOf(quad);
  return (
    start - roomAt(priceText[0]) > readable.start &&
    end + roomAt(priceText.slice(-1)) < readable.end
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

  const shortLines = tracks.filter(({quad}) => aspectOf(quad) < 2.5);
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
    return {
      item,
      track,
      parts: [track, ...pieces],
      corners: cornersOf(item.box).map(corner => placeIn(track.quad, corner)),
      isWhole: isClearOfEdges(item, track),
      mayHaveCents: unreadShort.some(({quad}) =>
        boxesMeet(item.box, boxAround(quad), sizeOf(track.quad) / 2),
      ),
    };
  });
  return {prices, pageCurrency};
};

const isBare = ({priceText}) => !/[^\d ]/.test(priceText);

const isSamePrice = (a, b) =>
  a.amount === b.amount && a.currency === b.currency;

const itemOf = ({item, track, parts, corners}) => ({
  ...item,
  box: boxAround(
    corners.map(([along, across]) => pointIn(track.quad, along, across)),
  ),
  guess:
    item.guess ??
    (parts.some(({ballot}) => ballot.isContested)
      ? {reason: 'digit', alternative: null}
      : null),
});

const isCredible = ({item, parts, mayHaveCents}, displaces) =>
  !mayHaveCents &&
  (parts.every(({ballot}) => ballot.agreeing >= 2) ||
    (!displaces &&
      item.confidence >= SURE_AT_ONCE &&
      parts.every(({ballot}) => ballot.votes.length === 1)));

/**
 * What frame `now` shows, as {chip, price}, given what the last one showed. A chip that is on
 * show stays for as long as its price does; a new one has to be credible.
 */
export const showPrices = (prices, shown, {isPageRead, now, nextId}) => {
  const unclaimed = new Set(shown);
  // Only the whole page tells whether its bare numbers are prices.
  const takesBare = isPageRead || shown.some(({chip}) => isBare(chip));
  return prices.flatMap(price => {
    const {track, parts, isWhole} = price;
    if (!isWhole || !track.patch || parts.some(part => isLost(part, now))) {
      return [];
    }
    const item = itemOf(price);
    const here = old =>
      old.price === price ||
      (!prices.includes(old.price) &&
        boxesMeet(itemOf(old.price).box, item.box, -sizeOf(track.quad) / 3));
    const earlier = [...unclaimed].filter(here);
    const same = earlier.find(({chip}) => isSamePrice(chip, item));
    const mayAppear =
      (takesBare || !isBare(item)) && isCredible(price, earlier.length > 0);
    if (!same && !mayAppear) {
      return [];
    }
    unclaimed.delete(same);
    return {price, chip: {...item, id: same?.chip.id ?? nextId()}};
  });
};
