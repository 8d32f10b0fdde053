import {useMemo} from 'react';
import {formatPercent, formatRateBeside} from 'engine/alerts/target';
import {useServices} from './useServices';

/** The alert engine's formatting, with the device's separators. */
export const useRateTexts = () => {
  const {separators} = useServices().device;
  return useMemo(
    () => ({
      percent: percent => formatPercent(percent, separators),
      rateBeside: (rate, target) => formatRateBeside(rate, target, separators),
    }),
    [separators],
  );
};
