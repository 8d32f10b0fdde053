import app from './app/slice';
import premium from './premium/slice';
import rates from './rates/slice';
import settings from './settings/slice';
import usage from './usage/slice';

export default {
  app,
  premium,
  rates,
  settings,
  usage,
};
