import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Card, RowGroup} from 'common/Card/Card';
import {CurrencyRow} from 'common/CurrencyPicker/CurrencyPicker';
import {RateChart} from 'common/RateChart/RateChart';
import {RateNow} from 'common/RateNow/RateNow';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {Screen} from 'common/Screen/Screen';
import {Heading} from 'common/Text/Text';
import {findPair, inverseOf, pairError} from 'engine/alerts/pairs';
import {useClose} from 'hooks/useClose';
import {usePairRate} from 'hooks/usePairRate';
import strings from 'localization';
import {toastShown} from 'store/app/slice';
import {selectActivePair} from 'store/settings/selectors';
import {selectPairs} from 'store/watchlist/selectors';
import {pairSubmitted} from 'store/watchlist/slice';

const text = strings.watchlist;

const Preview = ({pair}) => {
  const {rate, change, points} = usePairRate(pair);
  return rate === null ? (
    <MissingRates pair={pair} />
  ) : (
    <Card>
      <Heading>{strings.currency.pair(pair)}</Heading>
      <RateNow rate={rate} change={change} />
      <RateChart points={points} />
    </Card>
  );
};

export const AddPair = () => {
  const dispatch = useDispatch();
  const close = useClose();
  const pairs = useSelector(selectPairs);
  const [pair, setPair] = useState(useSelector(selectActivePair));
  // The user is not blamed for the pair that the screen opened with.
  const [touched, setTouched] = useState(false);
  const [submitted, setSubmitted] = useState(null);
  const added = submitted && findPair(pairs, submitted);
  const error = pairError(pairs, pair);

  // At the free limit this happens later, after a purchase.
  useEffect(() => {
    if (added) {
      dispatch(toastShown({type: 'success', text: text.added(added)}));
      close();
    }
  }, [added, close, dispatch]);

  const change = sides => {
    setPair({...pair, ...sides});
    setTouched(true);
  };
  const submit = () => {
    setTouched(true);
    if (!error) {
      setSubmitted(pair);
      dispatch(pairSubmitted(pair));
    }
  };
  return (
    <Screen
      title={text.add}
      onBack={close}
      action={
        <Button
          kind="plain"
          icon="swap-vertical"
          title={text.swap}
          onPress={() => change(inverseOf(pair))}
        />
      }
      footer={<Button title={text.save} onPress={submit} />}>
      <RowGroup>
        <CurrencyRow
          title={text.from}
          value={pair.from}
          onChange={from => change({from})}
        />
        <CurrencyRow
          title={text.to}
          value={pair.to}
          onChange={to => change({to})}
        />
      </RowGroup>
      {touched && error && !added && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={text.error[error](pair)}
        />
      )}
      {error !== 'same' && <Preview pair={pair} />}
    </Screen>
  );
};
