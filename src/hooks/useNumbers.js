import {useMemo} from 'react';
import {currencyInfo} from 'engine/money/currencies';
import {
  formatMoney,
  formatNumber,
  formatPrice,
  formatRate,
} from 'engine/money/format';
import {parseTypedNumber, toTypedNumber} from 'engine/money/typedNumber';
import strings from 'localization';
import {useServices} from './useServices';

/** The money engine's formatting and parsing, with the device's separators. */
export const useNumbers = () => {
  const {separators} = useServices().device;
  return useMemo(
    () => ({
      money: (amount, code) => formatMoney(amount, code, separators),
      // Something that rounds to nothing is still not free.
      converted: (amount, code, original) =>
        amount === 0 && original > 0
          ? strings.price.lessThan(
              formatMoney(
                Number(`1e-${currencyInfo(code).digits}`),
                code,
                separators,
              ),
            )
          : formatMoney(amount, code, separators),
      price: (amount, code) => formatPrice(amount, code, separators),
      rate: rate => formatRate(rate, separators),
      number: (value, minDecimals) =>
        formatNumber(value, separators, minDecimals),
      parse: text => parseTypedNumber(text, separators),
      typed: (value, minDecimals) =>
        toTypedNumber(value, separators, minDecimals),
    }),
    [separators],
  );
};
