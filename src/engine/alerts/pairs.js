export const findPair = (pairs, {from, to}) =>
  pairs.find(pair => pair.from === from && pair.to === to);

export const inverseOf = ({from, to}) => ({from: to, to: from});

/** Why a pair cannot join `pairs`: 'same', 'duplicate' or null. */
export const pairError = (pairs, pair) => {
  if (pair.from === pair.to) {
    return 'same';
  }
  return findPair(pairs, pair) ? 'duplicate' : null;
};
