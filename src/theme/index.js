import {StyleSheet, useColorScheme} from 'react-native';
import {dark, light} from './colors';
import {font} from './font';

export {overlay} from './colors';
export {fontScale} from './font';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const radius = {sm: 8, card: 12, sheet: 20, pill: 999};
export const size = {touch: 44, button: 48, page: 640};

export const typography = {
  title: font('SemiBold', 24, 32),
  heading: font('SemiBold', 17, 24),
  body: font('Regular', 15, 22),
  label: font('Medium', 15, 22),
  caption: font('Regular', 13, 19),
  tag: font('Medium', 12, 18),
  // Five labels share one row, so they keep their size, as in the system's own tab bars.
  tab: {...font('Medium', 11), fontSize: 11, lineHeight: 16},
  chip: font('Bold', 14, 20),
  money: font('Bold', 18, 26),
  rate: font('Bold', 24, 34),
  // A line height makes iOS clip the text of an input.
  input: font('Medium', 17),
  inputLarge: font('SemiBold', 28),
};

export const useIsDark = () => useColorScheme() === 'dark';

export const useColors = () => (useIsDark() ? dark : light);

/** Builds one style sheet per colour scheme, and returns the hook that picks between them. */
export const themedStyles = build => {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return () => (useIsDark() ? darkSheet : lightSheet);
};
