import {useEffect, useMemo, useRef} from 'react';
import {boxMapper, holdsCentreOf} from 'engine/overlay/boxes';
import {chipSides, placeTags} from 'engine/overlay/placeTags';
import {usePriceText} from 'hooks/usePriceText';
import {fontScale} from 'theme';
import {tagForm} from './tagForm';

// Larger chips would cover the page. The list beside them scales without a limit.
const MAX_SCALE = 1.4;

// On a page with more prices than this, a chip that repeated its price would cover the names.
const FEW_PRICES = 3;

const priceTag = (item, box, words, scale, few) => {
  const ending = [words.qualifier && ` ${words.qualifier}`, item.guess && ' ?']
    .filter(Boolean)
    .join('');
  const shortest = (words.converted ?? words.original) + ending;
  // A guess or a correction differs from the print, so its chip says what was converted.
  const fullest =
    few || item.guess || item.edited ? words.both + ending : shortest;
  const large = few && box.width > 90 && box.height > 30;
  return {
    id: `price-${item.id}`,
    item,
    words,
    box,
    sides: chipSides(box, {few, large}),
    // A chip little taller than its line leaves room for the chips of the next lines.
    forms: [
      large && tagForm(fullest, 19 * scale, [8, 6]),
      (few || box.height >= 18) && tagForm(fullest, 15 * scale, [4, 2]),
      box.height >= 13 && tagForm(shortest, 13 * scale, [3, 0]),
      tagForm(shortest, 10 * scale, [2, 0]),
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
      priceTag(
        item,
        toView(item.box),
        wordsOf(item),
        scale,
        items.length <= FEW_PRICES,
      ),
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
