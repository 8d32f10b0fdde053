import {holdsCentreOf, sharedArea} from './boxes.js';

const GAP = 3;

const middle = (start, size, inner) => start + (size - inner) / 2;

// Where a tag of a given size goes, by its side of the box that it describes.
const SPOTS = {
  above: (box, tag) => [
    middle(box.x, box.width, tag.width),
    box.y - tag.height - GAP,
  ],
  below: (box, tag) => [
    middle(box.x, box.width, tag.width),
    box.y + box.height + GAP,
  ],
  right: (box, tag) => [
    box.x + box.width + GAP,
    middle(box.y, box.height, tag.height),
  ],
  left: (box, tag) => [
    box.x - tag.width - GAP,
    middle(box.y, box.height, tag.height),
  ],
  aboveStart: (box, tag) => [box.x, box.y - tag.height - 0.5],
};

const BESIDE = ['right', 'left'];
const STACKED = ['below', 'above'];

/** Among many prices a chip stays in line with its own, or it would be read as its neighbour's. */
export const chipSides = (box, {few, large}) => {
  if (few) {
    return large ? [...STACKED, ...BESIDE] : [...BESIDE, ...STACKED];
  }
  const isVerticalText = box.height > 2 * box.width;
  return isVerticalText ? STACKED : BESIDE;
};

const clamp = (value, low, high) => Math.max(low, Math.min(value, high));

const spotOf = (side, box, form, bounds) => {
  const [x, y] = SPOTS[side](box, form);
  return {
    x: clamp(x, bounds.x, bounds.x + bounds.width - form.width),
    y: clamp(y, bounds.y, bounds.y + bounds.height - form.height),
    width: form.width,
    height: form.height,
  };
};

// Boxes include some paper around the ink, which another box's tag may cover.
const inkOf = box => {
  const margin = Math.min(box.width, box.height) * 0.12;
  return {
    x: box.x + margin,
    y: box.y + margin,
    width: box.width - 2 * margin,
    height: box.height - 2 * margin,
  };
};

/**
 * Puts each tag beside its box, inside `bounds`, covering no other tag and none of `keepClear`.
 * A tag is {id, box, sides, forms}: `forms` are its {width, height} from fullest to smallest.
 * A tag keeps its `previous` place while that is free, so that it does not jump between frames.
 * Returns a Map from id to {rect, side, form}; a tag with no room, or out of view, is left out.
 */
export const placeTags = (tags, {bounds, keepClear, previous = new Map()}) => {
  const taken = keepClear.map(inkOf);
  const placed = new Map();
  for (const {id, box, sides, forms} of tags) {
    if (!holdsCentreOf(bounds, box)) {
      continue;
    }
    const last = previous.get(id);
    const order = sides.includes(last?.side) ? [last.side, ...sides] : sides;
    const choices = forms.flatMap((_, form) =>
      order.map(side => ({side, form})),
    );
    for (const {side, form} of choices) {
      const rect = spotOf(side, box, forms[form], bounds);
      if (
        rect.width <= bounds.width &&
        sharedArea(rect, box) === 0 &&
        taken.every(other => sharedArea(rect, other) === 0)
      ) {
        placed.set(id, {rect, side, form});
        taken.push(rect);
        break;
      }
    }
  }
  return placed;
};
