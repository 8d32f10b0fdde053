import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Caption, Text} from 'common/Text/Text';
import {isMet} from 'engine/alerts/check';
import {percentTo} from 'engine/alerts/target';
import {crossRate} from 'engine/money/convert';
import {pairStamp} from 'engine/rates/snapshot';
import {useNow} from 'hooks/useNow';
import {useRateTexts} from 'hooks/useRateTexts';
import strings from 'localization';
import {
  selectRateTable,
  selectRefreshing,
  selectSnapshot,
} from 'store/rates/selectors';

const text = strings.alerts;

export const Triggered = ({alert: {trigger, target, lastTriggeredAt}}) => {
  const now = useNow();
  const texts = useRateTexts();
  return (
    trigger && (
      <View>
        <Text variant="label" tone="accent">
          {text.triggered(
            texts.rateBeside(trigger.rate, target),
            lastTriggeredAt,
            now,
          )}
        </Text>
        <Caption>{text.rateOf(trigger.date)}</Caption>
      </View>
    )
  );
};

/** Where the rate stands against an alert that has not triggered. */
export const Standing = ({alert}) => {
  const texts = useRateTexts();
  const rates = useSelector(selectRateTable);
  const snapshot = useSelector(selectSnapshot);
  const refreshing = useSelector(selectRefreshing);
  const {pair, target, direction, state} = alert;
  const rate = crossRate(rates, pair.from, pair.to);
  if (rate === null) {
    return <Caption tone="warning">{text.noRate}</Caption>;
  }
  const shown = texts.rateBeside(rate, target);
  if (state === 'paused') {
    return <Caption>{text.paused(shown)}</Caption>;
  }
  const passedOver =
    !refreshing && pairStamp(snapshot, pair).fetchedAt < snapshot.fetchedAt;
  return (
    <View>
      <Caption>
        {isMet(alert, rates, pair)
          ? text.met(shown)
          : text.away(
              shown,
              direction === 'above',
              texts.percent(percentTo(rate, target)),
            )}
      </Caption>
      {passedOver && <Caption tone="warning">{text.notChecked}</Caption>}
    </View>
  );
};
