import {StyleSheet} from 'react-native';
import {overlay, typography} from 'theme';

export const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  tag: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
  inert: {pointerEvents: 'none'},
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: overlay.chip,
    pointerEvents: 'none',
  },
  doubtOutline: {borderColor: overlay.guess, borderStyle: 'dashed'},
  chip: {borderRadius: 8, backgroundColor: overlay.chip},
  doubtChip: {backgroundColor: overlay.guess},
  chipText: {
    fontFamily: typography.chip.fontFamily,
    color: overlay.text,
    includeFontPadding: false,
  },
  doubtText: {color: overlay.onGuess},
  translation: {borderRadius: 4, backgroundColor: overlay.glass},
  translationText: {
    fontFamily: typography.tag.fontFamily,
    color: overlay.text,
    includeFontPadding: false,
  },
});
