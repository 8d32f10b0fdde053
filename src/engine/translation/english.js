// Puts pieces of meaning into English word order. English is the step between any two languages.

const isNoun = piece => ['dish', 'food', 'part'].includes(piece?.role);
const isQuality = piece => ['trait', 'unknown'].includes(piece.role);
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

/** Nouns with their qualities, and with each cut joined to its animal. */
const nounGroups = (pieces, headFirst) => {
  const groups = [];
  let waiting = [];
  let link = null;
  for (const piece of pieces) {
    const last = lastOf(groups);
    if (isQuality(piece)) {
      const follows = headFirst && last && !link;
      (follows ? last.qualities : waiting).push(piece.text);
    } else if (isNoun(piece)) {
      const joins = last && link !== 'and';
      if (joins && last.role === 'part' && piece.role === 'food') {
        last.text = `${singular(piece.text)} ${last.text}`;
        last.role = 'food';
        last.qualities.push(...waiting);
      } else if (
        joins &&
        !link &&
        last.role === 'food' &&
        piece.role === 'part'
      ) {
        last.text = `${singular(last.text)} ${piece.text}`;
        last.qualities.push(...waiting);
      } else {
        groups.push({
          role: piece.role,
          text: piece.text,
          qualities: waiting,
          link,
        });
      }
      waiting = [];
      link = null;
    } else if (last && ['of', 'and'].includes(piece.role)) {
      link = piece.role;
    }
  }
  return {groups, loose: waiting};
};

const spell = ({qualities, text}) => [...qualities, text].join(' ');

const headOf = (groups, headFirst) => {
  if (headFirst || groups[1]?.link === 'of') {
    return groups[0];
  }
  const dish = lastOf(groups.filter(group => group.role === 'dish'));
  return dish ?? (groups[1]?.link === 'and' ? groups[0] : lastOf(groups));
};

/** Whether the other nouns go before the head ("onion soup") or after it ("steak with fries"). */
const formsCompound = (head, others, headFirst) => {
  if (others.length > 2) {
    return false;
  }
  if (head.role === 'dish') {
    return true;
  }
  if (others.some(group => group.link === 'and')) {
    return false;
  }
  return others[0].link === 'of' || !(headFirst || head.qualities.length);
};

const nounPhrase = (pieces, headFirst) => {
  const {groups, loose} = nounGroups(pieces, headFirst);
  if (!groups.length) {
    return loose.join(' ');
  }
  const head = headOf(groups, headFirst);
  const others = groups.filter(group => group !== head);
  if (others.length && !formsCompound(head, others, headFirst)) {
    const rest = listOf(others.map(group => plural(spell(group))));
    const link = others[0].link === 'and' ? 'and' : 'with';
    return [...loose, plural(spell(head)), link, rest].join(' ');
  }
  const modifiers = others.map(group => singular(spell(group)));
  const areFoods =
    head.role === 'dish' && others.every(group => group.role === 'food');
  return [
    ...loose,
    ...head.qualities,
    ...(areFoods ? [listOf(modifiers)] : modifiers),
    plural(head.text),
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
      const unit =
        before.text === '1' ? singular(piece.text) : plural(piece.text);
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
    .replace(/^(,|and\b)? /, '')
    .replace(/, (?=\(|with|in )/g, ' ')
    .replace(/(\bwith [^,()]+?) with\b/g, '$1 and');
};
