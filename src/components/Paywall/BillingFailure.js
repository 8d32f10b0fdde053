import {useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import strings from 'localization';
import {selectBillingResult} from 'store/premium/selectors';

/** Why the last purchase or restore changed nothing. */
export const BillingFailure = () => {
  const text = strings.paywall.failure[useSelector(selectBillingResult)];
  return text ? (
    <Banner tone="danger" icon="alert-circle-outline" text={text} />
  ) : null;
};
