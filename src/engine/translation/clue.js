import {fold} from './spelling.js';

/** The start of a word, which outlasts its ending and is enough to hint at its language. */
export const clueOf = word => fold(word).slice(0, 6);
