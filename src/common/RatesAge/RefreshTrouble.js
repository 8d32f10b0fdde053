import {useSelector} from 'react-redux';
import {useNow} from 'hooks/useNow';
import strings from 'localization';
import {selectLastRefresh, selectRefreshing} from 'store/rates/selectors';
import {Banner} from '../Banner/Banner';

const text = strings.rates;

/** Says when and why the last refresh fell short. Nothing if it did not. */
export const RefreshTrouble = () => {
  const now = useNow();
  const last = useSelector(selectLastRefresh);
  const refreshing = useSelector(selectRefreshing);
  if (!last || last.outcome === 'complete' || refreshing) {
    return null;
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      text={`${text.lastRefresh(last.at, now)}. ${text.outcome[last.outcome]}`}
    />
  );
};
