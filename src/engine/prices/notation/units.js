import {COUNTERS, MEASURES} from '../data/words.js';
import {wordAfter} from './lexicon.js';

/** The measure or counter that follows a position of a prepared line. */
export const unitAfter = (line, index) =>
  wordAfter(MEASURES, line.folded, index, ' -') ??
  wordAfter(COUNTERS, line.folded, index, ' -');
