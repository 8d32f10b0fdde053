import {AppState} from 'react-native';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

export const createDevice = () => {
  const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
  return {
    languageTag: getLocales()[0].languageTag,
    region: getCountry(),
    separators: {decimal: decimalSeparator, group: groupingSeparator},
    isForeground: () => AppState.currentState === 'active',
    onForegroundChange: listener => {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
};
