import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../App';
import {settle, startApp} from './startApp';

// The lists and the tab bar set timers, which would otherwise fire between a test's steps.
jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

/** The whole app, rendered. Takes the options of `startApp`. */
export const renderApp = async options => {
  const app = await startApp(options);
  render(<App {...app} />);
  await act(settle);
  return app;
};

/** Presses the topmost button of that name, and waits for what follows. */
export const press = async name => {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1));
  await act(settle);
};
