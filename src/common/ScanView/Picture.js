import {useMemo, useState} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLayout} from 'hooks/useLayout';
import strings from 'localization';
import {overlay} from 'theme';
import {IconButton} from '../Button/Button';
import {PriceOverlay} from '../PriceOverlay/PriceOverlay';
import {useTags} from '../PriceOverlay/useTags';
import {useStyles} from './styles';

const text = strings.scanResult;

const MIN_HEIGHT = 120;
// The share of the screen that leaves the first prices of the list in view.
const RESTING_SHARE = 0.42;
const ENLARGED_SCREENS = 4;

/** The frozen picture under its chips. */
export const Picture = ({scan, uri, items, lines, onEdit}) => {
  const styles = useStyles();
  const screenHeight = useWindowDimensions().height;
  const [view, onLayout] = useLayout();
  const [enlarged, setEnlarged] = useState(false);
  const bounds = useMemo(() => view && {...view, x: 0, y: 0}, [view]);
  const {tags} = useTags({
    frame: scan,
    view,
    fit: 'contain',
    bounds,
    items,
    lines,
    to: scan.targetCurrency,
  });
  const resting = screenHeight * RESTING_SHARE;
  const natural = view ? (view.width * scan.height) / scan.width : resting;
  const limit = enlarged ? screenHeight * ENLARGED_SCREENS : resting;
  const height = Math.max(MIN_HEIGHT, Math.min(natural, limit));
  return (
    <View onLayout={onLayout} style={[styles.picture, {height}]}>
      {uri && (
        <Image
          alt={text.picture}
          aria-label={text.picture}
          source={{uri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <PriceOverlay tags={tags} onPress={onEdit} />
      {natural > resting && (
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
