import {useNavigation} from '@react-navigation/native';
import {Pressable, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {useDispatch, useSelector} from 'react-redux';
import {AlertPill} from 'common/AlertPill/AlertPill';
import {Button, IconButton} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Pill} from 'common/Pill/Pill';
import {Sparkline} from 'common/RateChart/Sparkline';
import {RateNow} from 'common/RateNow/RateNow';
import {Caption, Heading} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {findPair} from 'engine/alerts/pairs';
import {usePairRate} from 'hooks/usePairRate';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {selectAlertsOfPair} from 'store/alerts/selectors';
import {limitReached} from 'store/premium/slice';
import {selectActivePair} from 'store/settings/selectors';
import {useStyles} from './styles';

const text = strings.watchlist;

const AlertCounts = ({pairId}) => {
  const alerts = useSelector(state => selectAlertsOfPair(state, pairId));
  if (alerts.length === 0) {
    return <Caption>{text.noAlerts}</Caption>;
  }
  return ['triggered', 'active', 'paused'].map(state => {
    const count = alerts.filter(alert => alert.state === state).length;
    return (
      count > 0 && (
        <AlertPill
          key={state}
          state={state}
          text={text.alertCount(count, state)}
        />
      )
    );
  });
};

export const PairCard = ({pair, onOpen}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const drag = useReorderableDrag();
  const {rate, change, points} = usePairRate(pair);
  const inUse = findPair([pair], useSelector(selectActivePair));
  const {id, from, to} = pair;
  return (
    <View testID={`pair-${from}-${to}`} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.tags}>
          <Heading>{strings.currency.pair(pair)}</Heading>
          {inUse && (
            <Pill icon="line-scan" text={text.inUse} style={styles.centered} />
          )}
          {pair.locked && (
            <Pill
              icon="lock-outline"
              text={text.readOnly}
              style={styles.centered}
            />
          )}
        </View>
        <IconButton
          icon="dots-horizontal"
          tone="muted"
          label={text.options(pair)}
          onPress={() => onOpen(id)}
        />
        {!pair.locked && (
          // Screen readers and keyboards move a pair from its options instead.
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={drag}
            style={styles.handle}>
            <Icon name="drag-vertical" size={24} tone="muted" />
          </Pressable>
        )}
      </View>
      <Touchable onPress={() => onOpen(id)} style={styles.figures}>
        <RateNow rate={rate} change={change} />
        <Sparkline points={points} />
      </Touchable>
      <View style={styles.bottom}>
        <View style={styles.tags}>
          <AlertCounts pairId={id} />
        </View>
        {pair.locked ? (
          <Button
            kind="plain"
            icon="lock-open-outline"
            title={text.unlock}
            onPress={() => dispatch(limitReached({limit: 'pairs'}))}
          />
        ) : (
          <Button
            kind="plain"
            icon="bell-plus-outline"
            title={text.setAlert}
            label={text.setAlertFor(pair)}
            onPress={() =>
              navigation.navigate(ROUTE.alertEditor, {pair: {from, to}})
            }
          />
        )}
      </View>
    </View>
  );
};
