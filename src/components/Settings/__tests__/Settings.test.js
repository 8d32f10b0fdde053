import {fireEvent, screen} from '@testing-library/react-native';
import {press, renderApp} from 'testing/renderApp';

test('the background switch has a name on a phone, and changes the setting', async () => {
  const {store} = await renderApp();
  await press(/^Settings/);
  const toggle = screen.getByRole('switch', {name: 'Background refresh'});
  expect(toggle).toHaveProp('accessibilityLabel', 'Background refresh');
  fireEvent(toggle, 'valueChange', false);
  expect(store.getState().settings.bgRefresh).toBe(false);
});
