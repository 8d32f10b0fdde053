import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {settle, startApp} from './startApp';

// The tab navigator updates itself 32 ms after each change of tab.
const settleScreens = async () => {
  await settle();
  await jest.requireActual('timers/promises').setTimeout(40);
};

/** The whole app, rendered. Takes the options of `startApp`. */
export const renderApp = async options => {
  const app = await startApp(options);
  render(<App {...app} />);
  await act(settleScreens);
  return app;
};

/** Presses the topmost button of that name, and waits for what follows. */
export const press = async name => {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
  await act(settleScreens);
};
