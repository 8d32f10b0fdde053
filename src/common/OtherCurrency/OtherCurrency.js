import {currencyInfo} from 'engine/money/currencies';
import strings from 'localization';
import {Banner} from '../Banner/Banner';

/** Offers the currency that a page is plainly in, unless the pair has it: the target would swap the pair. */
export const OtherCurrency = ({code, pair, onSwitch}) =>
  code && code !== pair.from && code !== pair.to ? (
    <Banner
      tone="accent"
      icon="cash-multiple"
      text={strings.price.otherCurrency(currencyInfo(code).name)}
      action={strings.price.switchTo(code)}
      onAction={() => onSwitch(code)}
    />
  ) : null;
