import alerts from './alerts/slice';
import app from './app/slice';
import history from './history/slice';
import packs from './packs/slice';
import scan from './scan/slice';
import premium from './premium/slice';
import rates from './rates/slice';
import settings from './settings/slice';
import usage from './usage/slice';
import watchlist from './watchlist/slice';

export default {
  alerts,
  app,
  history,
  packs,
  premium,
  scan,
  rates,
  settings,
  usage,
  watchlist,
};
