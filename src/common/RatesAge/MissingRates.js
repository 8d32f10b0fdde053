import {useDispatch, useSelector} from 'react-redux';
import {currencyInfo} from 'engine/money/currencies';
import strings from 'localization';
import {selectRateTable, selectRefreshing} from 'store/rates/selectors';
import {refreshRequested} from 'store/rates/slice';
import {Banner} from '../Banner/Banner';

const text = strings.rates;

/** Says why a pair cannot be converted. Nothing if it can. */
export const MissingRates = ({pair: {from, to}, style}) => {
  const dispatch = useDispatch();
  const rates = useSelector(selectRateTable);
  const refreshing = useSelector(selectRefreshing);
  const names = [from, to]
    .filter(code => !rates[code])
    .map(code => strings.currency.named(currencyInfo(code).name, code));
  if (names.length === 0) {
    return null;
  }
  return refreshing ? (
    <Banner
      tone="muted"
      icon="cloud-download-outline"
      text={text.downloading}
      style={style}
    />
  ) : (
    <Banner
      icon="cloud-off-outline"
      text={rates.EUR ? text.missing(names) : text.connectOnce}
      action={strings.common.retry}
      onAction={() => dispatch(refreshRequested())}
      style={style}
    />
  );
};
