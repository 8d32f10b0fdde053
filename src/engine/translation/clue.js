import {fold} from './spelling.js';

/** The start of a word, which is enough to hint at its language. */
export const clueOf = word => fold(word).slice(0, 9);

/** Clues for neighbouring words, which tell Portuguese "caldo verde" from Spanish. */
export const pairCluesOf = words =>
  words
    .slice(1)
    .map(
      (word, i) =>
        `${fold(words[i].text).slice(0, 3)}-${fold(word.text).slice(0, 3)}`,
    );
