import Big from 'big.js';
import {currencyInfo} from './currencies.js';

// `rates` maps a code to its units per euro, and holds EUR itself.

/** Units of `to` per unit of `from`, or null when either rate is missing. */
export const crossRate = (rates, from, to) =>
  rates[from] && rates[to]
    ? new Big(rates[to]).div(rates[from]).toNumber()
    : null;

/** The amount in `to`, rounded half up to its minor units, or null when a rate is missing. */
export const convert = (amount, rates, from, to) =>
  rates[from] && rates[to]
    ? new Big(amount)
        .times(rates[to])
        .div(rates[from])
        .round(currencyInfo(to).digits, Big.roundHalfUp)
        .toNumber()
    : null;
