import {toEnglish} from './english.js';
import {createLexicon} from './lexicon.js';
import {readLine} from './read.js';
import {fromEnglish} from './write.js';

/** Readies a pack's text for use. */
export const openPack = text => {
  const {reading, writing} = JSON.parse(text);
  return {lexicon: createLexicon(reading), writing};
};

/**
 * Translates one line, or gives null when there is nothing sensible to show.
 * `writing` is the target's entry in its pack's `writing`; English needs none.
 */
export const translateLine = (line, {lexicon}, writing) => {
  const read = readLine(line, lexicon);
  const english = read && toEnglish(read.pieces, lexicon.headFirst);
  if (!english) {
    return null;
  }
  const text = writing ? fromEnglish(english, writing) : english;
  const unread = read.unread.length ? ` [${read.unread.join(' ')}]` : '';
  return text && text[0].toUpperCase() + text.slice(1) + unread;
};
