import {act, fireEvent, screen} from '@testing-library/react-native';
import {alertOptions} from './alertApp';
import {press, renderApp} from './renderApp';
import {settle} from './startApp';

/** The app on its Watchlist tab. Takes the options of `alertOptions`. */
export const openWatchlist = async options => {
  const app = await renderApp(alertOptions(options));
  await press(/^Watchlist/);
  return app;
};

export const choose = async name => {
  fireEvent.press(screen.getByRole('radio', {name}));
  await act(settle);
};
