import {createLinker} from './linker.js';
import {isAside, isName, tidy} from './wording.js';

const textBetween = ({chars}, from, to) =>
  chars
    .filter(
      ({start, end}) => (start + end) / 2 > from && (start + end) / 2 < to,
    )
    .map(({char}) => char)
    .join('');

/** For each item of a line, the `name` and `aside` that the line itself gives it. */
const readOwnLabels = (line, items) => {
  const stretches = [...items, null].map((item, i) =>
    tidy(textBetween(line, items[i - 1]?.span[1] ?? -1, item?.span[0] ?? 2)),
  );
  const last = stretches.at(-1);
  const pricesLead = !stretches[0] && /^[^(（]./.test(last) && isName(last);
  let name = '';
  return items.map((_, i) => {
    const own = stretches[pricesLead ? i + 1 : i];
    // The prices of several sizes share one name, and "Soup Small 4" gives it with the first size.
    name = isName(own) ? own : name;
    const aside = isAside(own) ? own : '';
    const lastWord = name.slice(name.lastIndexOf(' ') + 1);
    const shared = aside && lastWord !== name && isAside(lastWord);
    return {name: shared ? name.slice(0, -lastWord.length - 1) : name, aside};
  });
};

/** Adds `label` and `labelLines`: from the price's own line, or in premium from anywhere on the page. */
export const labelItems = (items, lines, frameOf, premium) => {
  const itemsByLine = new Map(items.map(({lineIndex}) => [lineIndex, []]));
  items.forEach(item => itemsByLine.get(item.lineIndex).push(item));
  const ownLabels = new Map();
  const pricedLines = new Map();
  for (const [index, inLine] of itemsByLine) {
    const labels = readOwnLabels(lines[index], inLine);
    inLine.forEach((item, i) => ownLabels.set(item, labels[i]));
    pricedLines.set(index, labels.at(-1).name);
  }
  const link = premium && createLinker(items, lines, frameOf, pricedLines);
  return items.map(item => {
    const {name, aside} = ownLabels.get(item);
    const own = text => (text ? [{index: item.lineIndex, text}] : []);
    const parts = [...(link ? link(item, name) : own(name)), ...own(aside)];
    return {
      ...item,
      label: tidy(parts.map(({text}) => text).join(' ')) || null,
      labelLines: [...new Set(parts.map(({index}) => index))],
    };
  });
};
