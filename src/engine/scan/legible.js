import {UNREADABLE} from '../ocr/glyphs.js';

// The share of worded lines that makes a script without a model the page's own.
const UNREADABLE_SHARE = 0.25;
// On such a page, what passes for words is mostly that script taken for another.
const SURE_BESIDE_UNREADABLE = 0.95;
const SURE = 0.5;

const hasWords = line => /\p{L}{2}|\p{Script=Han}/u.test(line.text);

/**
 * The words of a page that are fit to show and translate: its `lines`, each with its `index`,
 * and its `items`, less the labels that come from other lines.
 * `unreadable` says that much of the page is in a script that no model here can read.
 */
export const legiblePart = page => {
  const worded = page.lines.filter(line => line.unreadable || hasWords(line));
  const unreadable =
    worded.filter(line => line.unreadable).length >
    worded.length * UNREADABLE_SHARE;
  const isLegible = line =>
    !line.unreadable &&
    line.confidence >= (unreadable ? SURE_BESIDE_UNREADABLE : SURE);
  const hasLegibleLabel = ({labelLines, lineIndex}) =>
    (labelLines.length > 0 ? labelLines : [lineIndex]).every(index =>
      isLegible(page.lines[index]),
    );
  return {
    unreadable,
    lines: page.lines
      .map((line, index) => ({...line, index}))
      .filter(line => hasWords(line) && isLegible(line)),
    items: page.items.map(item => ({
      ...item,
      priceText: item.priceText.replaceAll(UNREADABLE, '').trim(),
      ...(!hasLegibleLabel(item) && {label: null, labelLines: []}),
    })),
  };
};
