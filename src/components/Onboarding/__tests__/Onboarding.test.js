import {screen} from '@testing-library/react-native';
import {createLocalCamera} from 'services/camera/local';
import {createLocalDevice} from 'services/device/local';
import {press, renderApp} from 'testing/renderApp';

const records = {settings: null, rates: null};

test.each([
  ['JP', 'ja-JP', 'JPY', 'EUR', 'ja'],
  ['DE', 'de-DE', 'EUR', 'USD', 'de'],
  ['SE', 'sv-SE', 'SEK', 'EUR', 'en'],
])(
  'a device in %s (%s) starts with %s, %s and %s',
  async (region, languageTag, to, from, translationLang) => {
    const {store} = await renderApp({
      records,
      device: createLocalDevice({region, languageTag}),
    });
    await press('Start scanning');
    expect(store.getState().settings).toMatchObject({
      homeCurrency: to,
      activePair: {from, to},
      translationLang,
      onboarded: true,
    });
  },
);

test('it can be finished with the camera denied', async () => {
  const camera = createLocalCamera({permission: 'unasked', answer: 'denied'});
  await renderApp({records, camera});
  await press('Start scanning');
  expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
});
