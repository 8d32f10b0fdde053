import {useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Confirmation} from 'common/ConfirmDialog/ConfirmDialog';
import {RateChart} from 'common/RateChart/RateChart';
import {RateNow} from 'common/RateNow/RateNow';
import {Sheet} from 'common/Sheet/Sheet';
import {Caption} from 'common/Text/Text';
import {currencyInfo} from 'engine/money/currencies';
import {usePairRate} from 'hooks/usePairRate';
import strings from 'localization';
import {selectAlertsOfPair} from 'store/alerts/selectors';
import {toastShown} from 'store/app/slice';
import {pairActivated} from 'store/settings/slice';
import {selectPairs} from 'store/watchlist/selectors';
import {pairDeleted, pairMoved} from 'store/watchlist/slice';
import {useStyles} from './styles';

const text = strings.watchlist;

const Moves = ({pair}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const pairs = useSelector(selectPairs);
  const at = pairs.findIndex(({id}) => id === pair.id);
  const moveTo = (index, title, icon) => (
    <Button
      kind="secondary"
      icon={icon}
      title={title}
      disabled={!pairs[index]}
      style={styles.half}
      onPress={() => {
        dispatch(pairMoved({id: pair.id, index}));
        AccessibilityInfo.announceForAccessibility(
          text.place(index + 1, pairs.length),
        );
      }}
    />
  );
  return (
    pairs.length > 1 && (
      <>
        <Caption>{text.place(at + 1, pairs.length)}</Caption>
        <View style={styles.halves}>
          {moveTo(at - 1, text.moveUp, 'arrow-up')}
          {moveTo(at + 1, text.moveDown, 'arrow-down')}
        </View>
      </>
    )
  );
};

/** A pair's chart, and everything that can be done with it. */
export const PairSheet = ({pair, onClose}) => {
  const dispatch = useDispatch();
  const {rate, change, points} = usePairRate(pair);
  const alerts = useSelector(state => selectAlertsOfPair(state, pair.id));
  const [confirming, setConfirming] = useState(false);
  const finish = (action, toast) => {
    dispatch(action);
    dispatch(toastShown({type: 'success', text: toast}));
    onClose();
  };
  if (confirming) {
    const cancel = () => setConfirming(false);
    return (
      <Sheet title={text.deleteTitle(pair)} onClose={cancel}>
        <Confirmation
          text={text.deleteText(alerts.length)}
          confirm={strings.common.delete}
          onConfirm={() => finish(pairDeleted(pair.id), text.deleted(pair))}
          onCancel={cancel}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={strings.currency.pair(pair)} onClose={onClose}>
      <View>
        <Caption>
          {text.names(currencyInfo(pair.from).name, currencyInfo(pair.to).name)}
        </Caption>
        <RateNow rate={rate} change={change} />
      </View>
      <RateChart points={points} />
      {!pair.locked && (
        <>
          <Button
            icon="line-scan"
            title={text.activate}
            onPress={() => finish(pairActivated(pair), text.activated(pair))}
          />
          <Moves pair={pair} />
        </>
      )}
      <Button
        kind="danger"
        icon="trash-can-outline"
        title={text.delete}
        onPress={() => setConfirming(true)}
      />
    </Sheet>
  );
};
