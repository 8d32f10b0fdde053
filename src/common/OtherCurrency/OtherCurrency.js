import {currencyInfo} from 'engine/money/currencies';
import strings from 'localization';
import {Banner} from '../Banner/Banner';

/** Offers the currency that a page is plainly in, unless that is the source already. */
export const OtherCurrency = ({code, pair, onSwitch}) =>
  code && code !== pair.from ? (
    <Banner
      tone="accent"
      icon="cash-multiple"
      text={strings.price.otherCurrency(currencyInfo(code).name)}
      action={strings.price.switchTo(code)}
      onAction={() => onSwitch(code)}
    />
  ) : null;
