// Puts the nouns and qualities of one phrase into English order.
import {plural, singular} from './inflect.js';

const lastOf = list => list[list.length - 1];
const emptyGroup = () => ({qualities: [], unknown: [], notes: []});

export const isNoun = piece => ['dish', 'food', 'part'].includes(piece?.role);

const isASauce = ({text}) => /(?:sauce|dressing)$/.test(text);

const listOf = texts =>
  texts.length > 1
    ? `${texts.slice(0, -1).join(', ')} and ${lastOf(texts)}`
    : texts.join('');

/**
 * Nouns with what belongs to them: `qualities` go before, `unknown` words and `notes` behind,
 * and `link` is the "of" or "and" that led to the noun. `loose` is what followed the last noun.
 */
const nounGroups = (pieces, headFirst) => {
  const groups = [];
  let next = emptyGroup();
  for (const {role, text, note} of pieces) {
    const last = lastOf(groups);
    const follows = headFirst && last && next.link !== 'and';
    const owner = follows && role === 'trait' && !next.link ? last : next;
    if (note) {
      owner.notes.push(note);
    }
    if (role === 'unknown') {
      (follows ? last.unknown : next.qualities).push(text);
    } else if (role === 'trait' || role === 'prefix') {
      owner.qualities.push(text);
      owner.described ||= role === 'trait';
    } else if (isNoun({role})) {
      groups.push({...next, role, text});
      next = emptyGroup();
    } else if (last && ['of', 'and'].includes(role)) {
      next.link = role;
    }
  }
  return {groups, loose: next};
};

const joined = (whole, part, link) => ({
  role: 'food',
  link,
  text: whole.text.endsWith(part.text)
    ? whole.text
    : `${singular(whole.text)} ${part.text}`,
  qualities: [...part.qualities, ...whole.qualities],
  unknown: [...whole.unknown, ...part.unknown],
  notes: [...whole.notes, ...part.notes],
  described: whole.described || part.described,
});

/** Which neighbour a part belongs to: "before", "after" or neither. */
const ownerOfPart = (before, part, after, headFirst) => {
  const isSauce = isASauce(part);
  const fitsBefore =
    before &&
    !part.link &&
    (!headFirst || (before.role === 'food' && !isSauce));
  if (after?.link === 'of') {
    return 'after';
  }
  const fitsAfter =
    after &&
    !after.link &&
    !isASauce(after) &&
    (after.role === 'food' ||
      (headFirst && (isSauce || after.role === 'part')));
  if (fitsAfter && (headFirst || !fitsBefore)) {
    return 'after';
  }
  return fitsBefore && 'before';
};

/** Joins each cut to its animal and each sauce to its flavor. */
const withPartsJoined = (groups, headFirst) => {
  const result = [];
  for (let i = 0; i < groups.length; i++) {
    const [before, group, after] = [lastOf(result), groups[i], groups[i + 1]];
    const owner =
      group.role === 'part' && ownerOfPart(before, group, after, headFirst);
    if (owner === 'after') {
      result.push(joined(after, group, group.link));
      i++;
    } else if (owner === 'before') {
      result.push(joined(result.pop(), group, before.link));
    } else {
      result.push(group);
    }
  }
  return result;
};

const headOf = (groups, headFirst, endsInMethod) => {
  const [first, second] = groups;
  const last = lastOf(groups);
  if (second?.link === 'of') {
    return first;
  }
  if (headFirst) {
    // Such menus borrow English order too: "salmon steak".
    const borrowed =
      first.role === 'food' &&
      !first.described &&
      last.role === 'dish' &&
      !last.link;
    return borrowed ? last : first;
  }
  const dish = lastOf(groups.filter(group => group.role === 'dish'));
  return dish ?? (endsInMethod || second?.link === 'and' ? first : last);
};

/** Whether the other nouns go before the head ("onion soup") or after it ("steak with fries"). */
const formsCompound = (head, others, headFirst, endsInMethod) => {
  if (others.length > 2) {
    return false;
  }
  if (head.role === 'dish') {
    const standsApart = group => group.described || isASauce(group);
    return !headFirst || others[0].link === 'of' || !others.some(standsApart);
  }
  if (others.some(group => group.link === 'and')) {
    return false;
  }
  return (
    others[0].link === 'of' ||
    !(headFirst || endsInMethod || head.qualities.length)
  );
};

const spell = ({qualities, text, unknown, notes}, inflect) =>
  [
    ...qualities,
    text && inflect(text),
    ...unknown,
    notes.length && `(${notes.join('; ')})`,
  ]
    .filter(Boolean)
    .join(' ');

/** headFirst languages say "soup of onion" and "fish grilled". */
export const nounPhrase = (pieces, headFirst) => {
  const {groups: nouns, loose} = nounGroups(pieces, headFirst);
  if (!nouns.length) {
    return spell(loose);
  }
  const groups = withPartsJoined(nouns, headFirst);
  const head = headOf(groups, headFirst, loose.described);
  const others = groups.filter(group => group !== head);
  const qualities = [...loose.qualities, ...head.qualities];
  if (
    others.length &&
    !formsCompound(head, others, headFirst, loose.described)
  ) {
    return [
      spell(
        {...head, qualities, notes: [...head.notes, ...loose.notes]},
        plural,
      ),
      others[0].link === 'and' ? 'and' : 'with',
      listOf(others.map(group => spell(group, plural))),
    ].join(' ');
  }
  const modifiers = others.map(group =>
    spell({...group, unknown: [], notes: []}, singular),
  );
  const areFoods =
    head.role === 'dish' && others.every(group => group.role === 'food');
  return spell(
    {
      qualities: [
        ...qualities,
        ...(areFoods ? [listOf(modifiers)] : modifiers),
      ],
      text: head.text,
      unknown: groups.flatMap(group => group.unknown),
      notes: [...groups, loose].flatMap(group => group.notes),
    },
    plural,
  );
};
