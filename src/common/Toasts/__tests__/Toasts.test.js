import {act, render, screen} from '@testing-library/react-native';
import {toastShown} from 'store/app/slice';
import {renderApp} from 'testing/renderApp';
import {settle} from 'testing/startApp';
import {App} from '../../../App';

jest.useFakeTimers();

test('a toast does not return when the screens are mounted again', async () => {
  const app = await renderApp();
  act(() => app.store.dispatch(toastShown({type: 'error', text: 'No space'})));
  expect(screen.getByText('No space')).toBeOnTheScreen();
  screen.unmount();
  render(<App {...app} />);
  await act(settle);
  expect(screen.queryByText('No space')).not.toBeOnTheScreen();
});
