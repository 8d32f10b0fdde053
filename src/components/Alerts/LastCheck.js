import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Caption} from 'common/Text/Text';
import {useNow} from 'hooks/useNow';
import strings from 'localization';
import {
  selectLastRefresh,
  selectRefreshing,
  selectSnapshot,
} from 'store/rates/selectors';
import {refreshRequested} from 'store/rates/slice';
import {useStyles} from './styles';

const text = strings.alerts;

/** When alerts were last checked, how that ended, and a way to check now. */
export const LastCheck = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const now = useNow();
  const last = useSelector(selectLastRefresh);
  const refreshing = useSelector(selectRefreshing);
  const sample = useSelector(selectSnapshot)?.source === 'sample';
  const troubled = last && last.outcome !== 'complete' && !refreshing;
  const outcome =
    sample && !troubled
      ? strings.rates.sample
      : strings.rates.outcome[last?.outcome];
  const tone = troubled ? 'warning' : 'muted';
  return (
    <View style={styles.check}>
      <View aria-live="polite" style={styles.checkStatus}>
        <Icon
          name={troubled ? 'cloud-alert-outline' : 'clock-check-outline'}
          size={20}
          tone={tone}
        />
        <View style={styles.grow}>
          <Caption tone="text">
            {last ? strings.rates.lastRefresh(last.at, now) : text.neverChecked}
          </Caption>
          {(last || refreshing) && (
            <Caption tone={tone}>
              {refreshing ? text.checking : outcome}
            </Caption>
          )}
        </View>
      </View>
      <Button
        kind="plain"
        title={text.check}
        busy={refreshing}
        onPress={() => dispatch(refreshRequested())}
      />
    </View>
  );
};
