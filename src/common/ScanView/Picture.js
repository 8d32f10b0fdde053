import {useMemo, useState} from 'react';
import {Image, useWindowDimensions, View} from 'react-native';
import {boxMapper, regionAround} from 'engine/overlay/boxes';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization';
import {overlay} from 'theme';
import {IconButton} from '../Button/Button';
import {at, PriceOverlay} from '../PriceOverlay/PriceOverlay';
import {useTags} from '../PriceOverlay/useTags';
import {useStyles} from './styles';

const text = strings.scanResult;

const MIN_HEIGHT = 160;
// The share of the screen that leaves the first prices of the list in view.
const RESTING_SHARE = 0.42;
const ENLARGED_SCREENS = 4;

/** The frozen picture under its chips, zoomed to its text. */
export const Picture = ({scan, uri, items, lines, onEdit}) => {
  const styles = useStyles();
  const screenHeight = useWindowDimensions().height;
  const [view, onLayout] = useLayout();
  const [enlarged, setEnlarged] = useState(false);
  const region = useMemo(
    () =>
      regionAround(
        // Words that could not be read have no box here, and must not be cropped away.
        scan.unreadable
          ? []
          : [...scan.items, ...scan.lines].map(entry => entry.box),
        scan,
      ),
    [scan],
  );
  const bounds = useMemo(() => view && {...view, x: 0, y: 0}, [view]);
  const {tags} = useTags({
    frame: region,
    view,
    fit: 'contain',
    bounds,
    items,
    lines,
    to: scan.targetCurrency,
  });
  const resting = screenHeight * RESTING_SHARE;
  const natural = view ? (view.width * region.height) / region.width : resting;
  const limit = enlarged ? screenHeight * ENLARGED_SCREENS : resting;
  const height = Math.max(MIN_HEIGHT, Math.min(natural, limit));
  const whole = {x: 0, y: 0, width: scan.width, height: scan.height};
  return (
    <View onLayout={onLayout} style={[styles.picture, {height}]}>
      {uri && view && (
        <Image
          aria-label={text.picture}
          source={{uri}}
          style={[styles.image, at(boxMapper(region, view, 'contain')(whole))]}
        />
      )}
      <PriceOverlay tags={tags} onPress={onEdit} />
      {natural > resting * 1.15 && (
        <IconButton
          icon={enlarged ? 'arrow-collapse' : 'arrow-expand'}
          label={enlarged ? text.shrink : text.enlarge}
          color={overlay.text}
          onPress={() => setEnlarged(!enlarged)}
          style={styles.enlarge}
        />
      )}
    </View>
  );
};
