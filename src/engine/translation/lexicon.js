import {distance, fold, isOneSlipApart, keyRules} from './spelling.js';

// One slip leaves either the first or the last two characters of a key as they were.
const endsOf = key => [`${key.slice(0, 2)}-`, `-${key.slice(-2)}`];

const indexByEnds = keys => {
  const index = new Map();
  for (const key of keys) {
    for (const end of key.length > 3 ? endsOf(key) : []) {
      if (!index.has(end)) {
        index.set(end, []);
      }
      index.get(end).push(key);
    }
  }
  return index;
};

/** Looks words up in the reading half of a pack. */
export const createLexicon = reading => {
  const entries = Object.setPrototypeOf(reading.entries, null);
  Object.setPrototypeOf(reading.variants, null);
  let byEnds;

  /** Of the entries under a key, the one spelled most like the text; the first on a tie. */
  const closest = (key, written) => {
    // Vietnamese without accents gets the commonest reading, not the one with the fewest accents.
    const isBare = reading.tonal && fold(written) === written;
    let best = null;
    for (const [meaning, spelling = key] of entries[key]) {
      const gap = distance(written, isBare ? fold(spelling) : spelling);
      if (!best || gap < best.gap) {
        best = {pieces: reading.meanings[meaning], spelling, gap};
      }
    }
    return best;
  };

  return {
    ...keyRules(reading),
    scripts: reading.scripts,
    headFirst: reading.headFirst,
    compounds: reading.compounds,
    tonal: reading.tonal,
    has: key => key in entries,
    closest,
    /** The one key that a single misread character leads to, if there is just one meaning. */
    nearKey: key => {
      byEnds ??= indexByEnds(Object.keys(entries));
      const near = endsOf(key)
        .flatMap(end => byEnds.get(end) ?? [])
        .filter(other => isOneSlipApart(key, other));
      const meanings = new Set(near.map(other => entries[other][0][0]));
      return meanings.size === 1 ? near[0] : null;
    },
  };
};
