import {StyleSheet} from 'react-native';
import {overlay, radius, size, space} from 'theme';

const SHUTTER = 72;
export const FOCUS_RING = 64;

export const styles = StyleSheet.create({
  scanner: {flex: 1, backgroundColor: overlay.ground},
  bottom: {pointerEvents: 'box-none'},
  top: {paddingHorizontal: space.md, pointerEvents: 'box-none'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    pointerEvents: 'box-none',
  },
  topBar: {pointerEvents: 'box-none'},
  wrapping: {flexWrap: 'wrap', alignContent: 'center', minHeight: size.touch},
  counter: {alignSelf: 'center', marginLeft: 'auto'},
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: overlay.glass,
    pointerEvents: 'none',
  },
  overlayText: {color: overlay.text, textAlign: 'center'},
  controls: {justifyContent: 'space-evenly', paddingBottom: space.md},
  glass: {backgroundColor: overlay.glass},
  lit: {backgroundColor: overlay.guess},
  zoom: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overlay.glass,
  },
  side: {width: size.touch},
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: 4,
    borderWidth: 4,
    borderColor: overlay.text,
    borderRadius: radius.pill,
    backgroundColor: overlay.glass,
  },
  shutterCore: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: overlay.text,
  },
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING,
    height: FOCUS_RING,
    borderWidth: 2,
    borderColor: overlay.guess,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
