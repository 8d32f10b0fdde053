import {useCallback} from 'react';
import strings from 'localization';
import {useNumbers} from './useNumbers';

const text = strings.price;

/** Words a converted item the same way on chips, in lists and for screen readers. */
export const usePriceText = to => {
  const numbers = useNumbers();
  return useCallback(
    item => {
      const sign = item.qualifiers.some(({kind}) => kind === 'discount')
        ? '−'
        : '';
      const marked = amount => `${sign}${amount}${item.incomplete ? '+' : ''}`;
      const original = marked(numbers.price(item.amount, item.currency));
      const converted =
        item.converted === null
          ? null
          : marked(numbers.converted(item.converted, to, item.amount));
      const qualifier = item.qualifiers
        .map(entry => text.qualifier[entry.kind](entry))
        .join(', ');
      const doubt =
        text.doubt[item.incomplete ? 'incomplete' : item.guess?.reason];
      const alternative = item.guess?.alternative ?? null;
      return {
        original,
        converted,
        qualifier,
        doubt,
        both:
          converted && item.currency !== to
            ? text.converted(original, converted)
            : original,
        alternative:
          alternative !== null && numbers.price(alternative, item.currency),
        spoken: [text.spoken(original, converted), qualifier, doubt]
          .filter(Boolean)
          .join(', '),
      };
    },
    [numbers, to],
  );
};
