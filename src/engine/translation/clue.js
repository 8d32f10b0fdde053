import {fold} from './spelling.js';

/** The start of a word, which is enough to hint at its language. */
export const clueOf = word => fold(word).slice(0, 9);

/** Clues for neighbouring words, which tell Portuguese "caldo verde" from Spanish. */
export const pairCluesOf = words => {
  const starts = words
    .map(word => fold(word.text).slice(0, 3))
    // Three languages put "de" between any two nouns.
    .filter(start => start !== 'de');
  return starts.slice(1).map((start, i) => `${starts[i]}-${start}`);
};
