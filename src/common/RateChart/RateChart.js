import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {daysBetween} from 'engine/rates/days';
import {useNumbers} from 'hooks/useNumbers';
import strings from 'localization';
import {space} from 'theme';
import {Caption, Text} from '../Text/Text';
import {plot, rangeOf} from './plot';
import {Trend} from './Trend';

const text = strings.rates.chart;

const HEIGHT = 132;

const styles = StyleSheet.create({
  chart: {gap: space.xs},
  canvas: {height: HEIGHT, overflow: 'hidden'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});

const nearest = (spots, x) =>
  spots.reduce((a, b) => (Math.abs(a.x - x) <= Math.abs(b.x - x) ? a : b));

/** A pair's daily `points`, with a line at `target` if given. A finger on it reads off a day. */
export const RateChart = ({points, target}) => {
  const numbers = useNumbers();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState(null);
  if (points.length < 2) {
    return <Caption>{text.empty}</Caption>;
  }
  const size = {width, height: HEIGHT};
  const shape = plot(points, size, target);
  const spot = touchX === null ? undefined : nearest(shape.spots, touchX);
  const {low, high} = rangeOf(points);
  const [first, last] = [points[0].date, points.at(-1).date];
  const follow = event => setTouchX(event.nativeEvent.locationX);
  const release = () => setTouchX(null);
  const beyond = target > high ? ' ↑' : ' ↓';
  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <Text variant="label">
          {spot
            ? text.point(spot.date, numbers.rate(spot.rate))
            : text.span(daysBetween(first, last))}
        </Text>
        {target > 0 && (
          <Caption tone="text">
            {text.target(numbers.number(target))}
            {!shape.targetFits && beyond}
          </Caption>
        )}
      </View>
      <Caption>{text.range(numbers.rate(low), numbers.rate(high))}</Caption>
      <View
        testID="rate-chart"
        style={styles.canvas}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={release}
        onResponderTerminate={release}>
        {width > 0 && <Trend shape={shape} size={size} spot={spot} />}
      </View>
      <View aria-hidden style={styles.row}>
        <Caption>{text.day(first)}</Caption>
        <Caption>{text.day(last)}</Caption>
      </View>
    </View>
  );
};
