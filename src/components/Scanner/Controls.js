import {useNavigation} from '@react-navigation/native';
import {memo, useRef} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconButton} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {toastShown} from 'store/app/slice';
import {importRequested, scanRequested} from 'store/scan/slice';
import {overlay} from 'theme';
import {styles} from './styles';

const text = strings.scanner;

const ZOOM_STEPS = [1, 2, 4];

const Shutter = ({preview, disabled}) => {
  const dispatch = useDispatch();
  const taking = useRef(false);
  const take = async () => {
    if (!taking.current) {
      taking.current = true;
      const failed = () =>
        toastShown({type: 'error', text: text.shutterFailed});
      dispatch(await preview.current.takePhoto().then(scanRequested, failed));
      taking.current = false;
    }
  };
  return (
    <Touchable
      label={text.shutter}
      disabled={disabled}
      onPress={take}
      style={styles.shutter}>
      <View style={styles.shutterCore} />
    </Touchable>
  );
};

/** `lens` is what the camera can do, or null until it is ready. */
export const Controls = memo(
  ({preview, lens, torch, onTorch, zoom, onZoom}) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const steps = ZOOM_STEPS.filter(step => step <= (lens?.maxZoom ?? 1));
    return (
      <View style={[styles.bar, styles.controls]}>
        <IconButton
          icon="image-outline"
          label={text.importPhoto}
          color={overlay.text}
          onPress={() => dispatch(importRequested())}
          style={styles.glass}
        />
        {lens?.hasTorch ? (
          <IconButton
            role="switch"
            aria-checked={torch}
            icon={torch ? 'flashlight' : 'flashlight-off'}
            label={text.torch}
            color={torch ? overlay.onGuess : overlay.text}
            onPress={() => onTorch(!torch)}
            style={torch ? styles.lit : styles.glass}
          />
        ) : (
          <View style={styles.side} />
        )}
        <Shutter preview={preview} disabled={!lens} />
        {steps.length > 1 ? (
          <Touchable
            label={text.zoomLabel(zoom)}
            onPress={() => onZoom(steps.find(step => step > zoom) ?? 1)}
            style={styles.zoom}>
            <Text variant="label" style={styles.overlayText}>
              {text.zoom(zoom)}
            </Text>
          </Touchable>
        ) : (
          <View style={styles.side} />
        )}
        <IconButton
          icon="cog-outline"
          label={text.settings}
          color={overlay.text}
          onPress={() => navigation.navigate(ROUTE.settings)}
          style={styles.glass}
        />
      </View>
    );
  },
);
