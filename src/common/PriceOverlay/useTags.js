import {useEffect, useMemo, useRef} from 'react';
import {boxMapper, holdsCentreOf} from 'engine/overlay/boxes';
import {placeTags} from 'engine/overlay/placeTags';
import {usePriceText} from 'hooks/usePriceText';
import {fontScale} from 'theme';
import {tagForm} from './tagForm';

// Larger chips would cover the page. The list beside them scales without a limit.
const MAX_SCALE = 1.4;

const priceTag = (item, box, words, scale) => {
  const ending = [words.qualifier && ` ${words.qualifier}`, item.guess && ' ?']
    .filter(Boolean)
    .join('');
  const shortest = (words.converted ?? words.original) + ending;
  const wide = box.width > 90 && box.height > 30;
  return {
    id: `price-${item.id}`,
    item,
    words,
    box,
    sides: wide
      ? ['below', 'above', 'right', 'left']
      : ['right', 'left', 'below', 'above'],
    // A chip no taller than its line leaves room for the chips of the next lines.
    forms: [
      wide && tagForm(words.both + ending, 19 * scale, [10, 6]),
      box.height >= 15 && tagForm(words.both + ending, 13 * scale, [5, 3]),
      box.height >= 12 && tagForm(shortest, 13 * scale, [4, 1]),
      tagForm(shortest, 10 * scale, [3, 0]),
    ].filter(Boolean),
  };
};

const translationTag = (line, box, scale, maxWidth) => ({
  id: `line-${line.id}`,
  box,
  sides: ['aboveStart'],
  forms: [12, 10].map(size =>
    tagForm(line.translatedText, size * scale, [2, 0], maxWidth),
  ),
});

/**
 * Lays out price chips, then translations, over a `frame` that `view` shows with `fit`.
 * `hidden` counts the prices inside `bounds` that found no room.
 */
export const useTags = ({frame, view, fit, bounds, items, lines, to}) => {
  const wordsOf = usePriceText(to);
  const previous = useRef();
  const layout = useMemo(() => {
    if (!frame || !view || !bounds) {
      return {tags: [], hidden: 0};
    }
    const toView = boxMapper(frame, view, fit);
    const scale = Math.min(fontScale(), MAX_SCALE);
    const prices = items.map(item =>
      priceTag(item, toView(item.box), wordsOf(item), scale),
    );
    const translations = lines
      .filter(line => line.translatedText)
      .map(line =>
        translationTag(line, toView(line.box), scale, bounds.width * 0.7),
      );
    const all = [...prices, ...translations];
    const placed = placeTags(all, {
      bounds,
      keepClear: prices.map(tag => tag.box),
      previous: previous.current,
    });
    return {
      placed,
      tags: all
        .filter(tag => placed.has(tag.id))
        .map(tag => {
          const {rect, form} = placed.get(tag.id);
          return {...tag, ...tag.forms[form], rect};
        }),
      hidden: prices.filter(
        tag => !placed.has(tag.id) && holdsCentreOf(bounds, tag.box),
      ).length,
    };
  }, [frame, view, fit, bounds, items, lines, wordsOf]);
  useEffect(() => {
    previous.current = layout.placed;
  }, [layout]);
  return layout;
};
