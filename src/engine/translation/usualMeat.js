// A meaning puts the meat that a dish usually has in braces: "deep-fried {chicken}".

const USUAL = /\{(.+?)\}/g;
const MEAT =
  /\b(?:beef|veal|pork|chicken|duck|goose|turkey|lamb|goat|rabbit|venison|boar|horse|frog|fowl|pheasant|quail|pigeon|ostrich|hake|trout|seafood|shrimp|prawn|lobster|crab|squid|octopus|oyster(?! sauce)|scallop|clam|mussel|salmon|tuna|bonito|cod|mackerel|sardine|flounder|sea b\w+|yellowtail|eel|\w*fish(?! sauce)|vegetarian|vegan)s?\b(?! (?:broth|roe|flakes|eggs?))/i;

export const withUsualMeat = text => text.replace(USUAL, '$1');

const withoutUsualMeat = text =>
  text.replace(USUAL, '').replace(/ +/g, ' ').trim();

const namesMeat = ({role, text}) =>
  ['food', 'trait'].includes(role) && MEAT.test(withoutUsualMeat(text));

/** Whether the nearest noun on the side where a language puts what describes a dish is a meat. */
const isGivenMeat = (pieces, at, headFirst) => {
  const side = headFirst ? pieces.slice(at + 1) : pieces.slice(0, at).reverse();
  const nearest = side.find(
    piece => namesMeat(piece) || ['and', 'dish', 'food'].includes(piece.role),
  );
  return Boolean(nearest) && namesMeat(nearest);
};

/** The pieces of one phrase, where a meat that is named replaces the usual one. */
export const withMeatSettled = (pieces, headFirst) =>
  pieces
    .map((piece, i) => {
      const settle = isGivenMeat(pieces, i, headFirst)
        ? withoutUsualMeat
        : withUsualMeat;
      return {
        ...piece,
        text: piece.text && settle(piece.text),
        note: piece.note && settle(piece.note),
      };
    })
    .filter(piece => piece.text !== '');
