import {common, currency, storage, tabs, typedNumber} from './common';
import {converter, pairPicker} from './converter';
import {onboarding} from './onboarding';

export default {
  converter,
  onboarding,
  pairPicker,
  common,
  currency,
  storage,
  tabs,
  typedNumber,
};
