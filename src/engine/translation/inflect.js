// A countable food is written "mushroom(s)": plural alone, singular before another noun.
const PLURAL_MARK = /\(e?s\)/g;

export const singular = text => text.replace(PLURAL_MARK, '');

export const plural = text => singular(text.replace(/\((e?s)\)$/, '$1'));
