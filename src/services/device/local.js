import {PLAIN_SEPARATORS} from 'engine/money/format';

/** A device in Ireland whose foreground state the caller drives. */
export const createLocalDevice = ({foreground = true, ...locale} = {}) => {
  const listeners = new Set();
  return {
    languageTag: 'en-IE',
    region: 'IE',
    separators: PLAIN_SEPARATORS,
    ...locale,
    isForeground: () => foreground,
    onForegroundChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: value => {
      foreground = value;
      listeners.forEach(listener => listener(value));
    },
  };
};
