// Puts pieces of meaning into English word order. English is the step between any two languages.

const isNoun = piece => ['dish', 'food', 'part'].includes(piece?.role);
const lastOf = list => list[list.length - 1];

// A countable food is written "mushroom(s)": plural alone, singular before another noun.
const PLURAL_MARK = /\((e?s)\)/g;
const singular = text => text.replace(PLURAL_MARK, '');
const plural = text =>
  text.replace(/\((e?s)\)$/, '$1').replace(PLURAL_MARK, '');

const listOf = texts =>
  texts.length > 1
    ? `${texts.slice(0, -1).join(', ')} and ${lastOf(texts)}`
    : texts.join('');

/** Drops "pizza" beside "seafood pizza", and a word that is said twice. */
const withoutRepeats = pieces => {
  const padded = pieces.map(({text}) => ` ${singular(text ?? '')} `);
  return pieces.filter(
    (piece, i) =>
      !piece.text ||
      !padded.some(
        (other, j) =>
          other.includes(padded[i]) &&
          (other === padded[i]
            ? j < i
            : !piece.note && pieces[j].role !== 'tail'),
      ),
  );
};

/**
 * Nouns with what belongs to them: `qualities` go before, `unknown` words stay behind,
 * and `link` is the "of" or "and" that led to the noun.
 */
const nounGroups = (pieces, headFirst) => {
  const groups = [];
  let next = {qualities: [], unknown: []};
  for (const {role, text} of pieces) {
    const last = lastOf(groups);
    const follows = headFirst && last && next.link !== 'and';
    if (role === 'unknown') {
      (follows ? last.unknown : next.qualities).push(text);
    } else if (role === 'trait' || role === 'prefix') {
      const owner = follows && role === 'trait' && !next.link ? last : next;
      owner.qualities.push(text);
      owner.cooked ||= role === 'trait';
    } else if (isNoun({role})) {
      groups.push({...next, role, text});
      next = {qualities: [], unknown: []};
    } else if (last && ['of', 'and'].includes(role)) {
      next.link = role;
    }
  }
  return {groups, loose: next.qualities};
};

const joined = (whole, part) => ({
  role: 'food',
  text: whole.text.endsWith(part.text)
    ? whole.text
    : `${singular(whole.text)} ${part.text}`,
  qualities: [...part.qualities, ...whole.qualities],
  unknown: [...whole.unknown, ...part.unknown],
  cooked: whole.cooked || part.cooked,
});

/** Joins each cut to its animal and each sauce to its flavor, on whichever side that stands. */
const withPartsJoined = (groups, headFirst) => {
  const result = [];
  for (let i = 0; i < groups.length; i++) {
    const [before, group, after] = [lastOf(result), groups[i], groups[i + 1]];
    const isPart = group.role === 'part';
    const fitsBefore =
      isPart &&
      before &&
      !group.link &&
      (!headFirst || (before.role === 'food' && group.text !== 'sauce'));
    const fitsAfter =
      isPart &&
      after &&
      after.link !== 'and' &&
      (after.role === 'food' || after.link || group.text === 'sauce');
    if (
      fitsAfter &&
      (headFirst || after.link || (!fitsBefore && after.role === 'food'))
    ) {
      result.push({...joined(after, group), link: group.link});
      i++;
    } else if (fitsBefore) {
      result.push({...joined(result.pop(), group), link: before.link});
    } else {
      result.push(group);
    }
  }
  return result;
};

const spell = ({qualities, text, unknown}, inflect) =>
  [...qualities, inflect(text), ...unknown].join(' ');

const headOf = (groups, headFirst) => {
  const [first, second] = groups;
  const last = lastOf(groups);
  if (second?.link === 'of') {
    return first;
  }
  if (headFirst) {
    // Such menus borrow English order too: "salmon steak".
    const borrowed =
      first.role === 'food' &&
      !first.cooked &&
      last.role === 'dish' &&
      !last.link;
    return borrowed ? last : first;
  }
  const dish = lastOf(groups.filter(group => group.role === 'dish'));
  return dish ?? (second?.link === 'and' ? first : last);
};

/** Whether the other nouns go before the head ("onion soup") or after it ("steak with fries"). */
const formsCompound = (head, others, headFirst) => {
  if (others.length > 2) {
    return false;
  }
  if (head.role === 'dish') {
    const standsApart = group => group.cooked || group.text.endsWith('sauce');
    return !headFirst || others[0].link === 'of' || !others.some(standsApart);
  }
  if (others.some(group => group.link === 'and')) {
    return false;
  }
  return others[0].link === 'of' || !(headFirst || head.qualities.length);
};

const nounPhrase = (pieces, headFirst) => {
  const {groups: nouns, loose} = nounGroups(pieces, headFirst);
  if (!nouns.length) {
    return loose.join(' ');
  }
  const groups = withPartsJoined(nouns, headFirst);
  const head = headOf(groups, headFirst);
  const others = groups.filter(group => group !== head);
  if (others.length && !formsCompound(head, others, headFirst)) {
    const rest = listOf(others.map(group => spell(group, plural)));
    const link = others[0].link === 'and' ? 'and' : 'with';
    return [...loose, spell(head, plural), link, rest].join(' ');
  }
  const modifiers = others.map(group =>
    spell({...group, unknown: []}, singular),
  );
  const areFoods =
    head.role === 'dish' && others.every(group => group.role === 'food');
  return [
    ...loose,
    ...head.qualities,
    ...(areFoods ? [listOf(modifiers)] : modifiers),
    plural(head.text),
    ...groups.flatMap(group => group.unknown),
  ]
    .filter(Boolean)
    .join(' ');
};

const phrase = (allPieces, headFirst) => {
  const pieces = withoutRepeats(allPieces);
  const notes = pieces.filter(piece => piece.note).map(piece => piece.note);
  return [
    nounPhrase(pieces, headFirst),
    notes.length && `(${notes.join('; ')})`,
    ...pieces.filter(({role}) => role === 'tail').map(({text}) => plural(text)),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Rewrites what depends on a neighbour: "6 pieces", and "rice included" as "with rice". */
const withNeighbours = pieces => {
  const result = [];
  pieces.forEach((piece, i) => {
    const before = pieces[i - 1];
    if (piece.role === 'unit' && before?.role === 'count') {
      const inflect = ['1', 'per'].includes(before.text) ? singular : plural;
      const unit = inflect(piece.text);
      result.push({role: 'tail', text: `(${before.text} ${unit})`});
    } else if (piece.role === 'unit') {
      result.push({role: 'part', text: singular(piece.text)});
    } else if (piece.role === 'after' && isNoun(lastOf(result))) {
      result.push({role: 'tail', text: `${piece.text} ${result.pop().text}`});
    } else if (!['count', 'after', 'filler'].includes(piece.role)) {
      result.push(piece);
    }
  });
  return result;
};

/** The English for a line's pieces. headFirst languages say "soup of onion". */
export const toEnglish = (linePieces, headFirst) => {
  const pieces = withNeighbours(linePieces);
  const clauses = [{link: '', pieces: []}];
  pieces.forEach((piece, i) => {
    const joinsFoods =
      pieces[i - 1]?.role === 'food' && pieces[i + 1]?.role === 'food';
    if (piece.role === 'pause') {
      clauses.push({link: ',', pieces: []});
    } else if (piece.role === 'link' || (piece.role === 'and' && !joinsFoods)) {
      clauses.push({link: piece.text ?? 'and', pieces: []});
    } else {
      lastOf(clauses).pieces.push(piece);
    }
  });
  return clauses
    .map(clause => ({...clause, text: phrase(clause.pieces, headFirst)}))
    .filter(clause => clause.text)
    .map(({link, text}) => `${link} ${text}`)
    .join(' ')
    .replace(/ ,/g, ',')
    .replace(/\b([a-z]+) \1\b/g, '$1')
    .replace(/^(,|and\b)? /, '')
    .replace(/, (?=\(|with|in )/g, ' ')
    .replace(/(\bwith [^,()]+?) with\b/g, '$1 and');
};
