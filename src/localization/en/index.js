import {alertEditor, alerts} from './alerts';
import {common, currency, fault, storage, tabs, typedNumber} from './common';
import {converter, pairPicker} from './converter';
import {history} from './history';
import {price, scanner, scanResult} from './scan';
import {credits, settings} from './settings';
import {translation} from './translation';
import {onboarding} from './onboarding';
import {paywall} from './paywall';
import {rates} from './rates';
import {widgets} from './widgets';
import {watchlist} from './watchlist';

export default {
  alertEditor,
  watchlist,
  alerts,
  paywall,
  rates,
  converter,
  history,
  onboarding,
  price,
  scanner,
  scanResult,
  translation,
  credits,
  settings,
  pairPicker,
  common,
  currency,
  fault,
  storage,
  tabs,
  typedNumber,
  widgets,
};
