import {act, render} from '@testing-library/react-native';
import {App} from '../App';
import {settle, startApp} from './startApp';

/** The whole app, rendered. Takes the options of `startApp`. */
export const renderApp = async options => {
  const app = await startApp(options);
  render(<App {...app} />);
  await act(settle);
  return app;
};
