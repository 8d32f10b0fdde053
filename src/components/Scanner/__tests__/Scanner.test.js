import {act, fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, Modal} from 'react-native';
import {createLocalCamera} from 'services/camera/local';
import {createLocalRecognizer} from 'services/recognizer/local';
import {createLocalTranslator} from 'services/translator/local';
import {limitReached} from 'store/premium/slice';
import {settingsRecord} from 'testing/records';
import {press, renderApp} from 'testing/renderApp';
import {settle} from 'testing/startApp';

const SHUTTER = 'Freeze and list the prices';

const freeze = async (text, settings, options) => {
  const app = await renderApp({
    recognizer: createLocalRecognizer({text}),
    records: {settings: settingsRecord(settings)},
    ...options,
  });
  await press(SHUTTER);
  return app;
};
const items = () => screen.getAllByTestId('scan-item');

describe('the camera', () => {
  test('a denied camera leads to system settings, and works on return', async () => {
    const camera = createLocalCamera({permission: 'denied'});
    const {services} = await renderApp({camera});
    await press('Open settings');
    expect(camera.state.settingsOpened).toBeTruthy();
    camera.setPermission('granted');
    for (const foreground of [false, true]) {
      act(() => services.device.setForeground(foreground));
      await act(settle);
    }
    expect(screen.getByRole('button', {name: SHUTTER})).toBeEnabled();
  });

  test('with no camera a photo can still be scanned', async () => {
    await renderApp({camera: createLocalCamera({error: 'noCamera'})});
    expect(screen.getByText('No camera found')).toBeOnTheScreen();
    await press('Scan a photo');
    expect(items()[0]).toHaveTextContent(/€10.00/);
  });

  test('without models it says why and offers the Converter', async () => {
    await renderApp({recognizer: createLocalRecognizer({failure: 'noModels'})});
    expect(screen.getByText(/models are missing/)).toBeOnTheScreen();
    await press('Type an amount instead');
    expect(screen.getByLabelText('Amount in Thai Baht')).toBeOnTheScreen();
  });

  test('without live frames the shutter still works', async () => {
    await renderApp({camera: createLocalCamera({liveFrames: false})});
    expect(screen.getByText(/Press the shutter/)).toBeOnTheScreen();
    await press(SHUTTER);
    expect(items()[0]).toHaveTextContent(/€10.00/);
  });

  test('torch, zoom and focus reach it, and leaving the screen stops it', async () => {
    const camera = createLocalCamera({
      abilities: {hasTorch: true, maxZoom: 3, canFocus: true},
    });
    await renderApp({camera});
    fireEvent.press(screen.getByRole('switch', {name: 'Torch'}));
    await press(/^Zoom/);
    fireEvent(screen.getByTestId('focus-area'), 'pressIn', {
      nativeEvent: {locationX: 30, locationY: 40},
    });
    expect(camera.state).toMatchObject({
      active: true,
      torch: true,
      zoom: 2,
      focus: {x: 30, y: 40},
    });
    await press(/^Converter/);
    expect(camera.state).toMatchObject({active: false, torch: false});
  });
});

test('a live correction is not put on another tag after the camera restarts', async () => {
  const {services} = await renderApp();
  const layOut = (view, height) =>
    fireEvent(view, 'layout', {nativeEvent: {layout: {width: 360, height}}});
  layOut(screen.getByTestId('viewfinder'), 640);
  layOut(screen.getByLabelText('Swap currencies'), 0);
  layOut(screen.getByLabelText(SHUTTER), 0);
  const chip = () => screen.getByTestId('price-chip');
  fireEvent.press(chip());
  fireEvent.changeText(screen.getByLabelText('Amount'), '38');
  await press('Done');
  expect(chip()).toHaveTextContent('฿38 → €1.00');
  for (const foreground of [false, true]) {
    act(() => services.device.setForeground(foreground));
    await act(settle);
  }
  expect(chip()).toHaveTextContent('฿380 → €10.00');
});

describe('the result', () => {
  test('an amount is corrected to 0 or more, and is not dropped without a question', async () => {
    await freeze('Silk scarf ฿380');
    fireEvent.press(items()[0]);
    fireEvent.changeText(screen.getByLabelText('Amount'), '-5');
    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Amount'), '760,0');
    await press('Done');
    expect(items()[0]).toHaveTextContent(/€20.00/);
    await press('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    await press('Leave');
    expect(screen.getByText('9 scans left')).toBeOnTheScreen();
  });

  test('the editor is one sheet, keeps typed text and gives the number pad a Done key', async () => {
    await freeze('Silk scarf ฿380');
    fireEvent.press(items()[0]);
    const amount = () => screen.getByLabelText('Amount');
    expect(amount()).toHaveProp('enterKeyHint', 'done');
    fireEvent.changeText(amount(), '11.70');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    fireEvent.press(screen.getByTestId('scrim'));
    await press(/^Currency/);
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    await press('US Dollar (USD)');
    await press('Done');
    expect(items()[0]).toHaveTextContent(/€10.00\$11.70/);
  });

  test('a sheet gives way to a screen that opens over it', async () => {
    const {store} = await freeze('฿380');
    fireEvent.press(items()[0]);
    fireEvent.changeText(screen.getByLabelText('Amount'), '38');
    act(() => store.dispatch(limitReached({limit: 'alerts'})));
    await act(settle);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    await press('Back');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('38');
  });

  test('steps that change nothing leave a saved scan saved', async () => {
    await freeze('฿380');
    await press('Save to History');
    fireEvent.press(items()[0]);
    await press('Done');
    await press('Change source currency');
    await press(/^Thai Baht/);
    expect(screen.getByText('Saved to History')).toBeOnTheScreen();
  });

  test('no count is shown while the prices are being read', async () => {
    const recognizer = createLocalRecognizer();
    recognizer.readPhoto = () => new Promise(() => {});
    await freeze('', {}, {recognizer});
    expect(screen.getByRole('heading', {name: 'Prices'})).toBeOnTheScreen();
  });

  test('a tiny amount is not shown as free, and an unread unit not as garbage', async () => {
    await freeze('₫100\n₫50.000/\ufffd\ufffd', {from: 'VND'});
    expect(items()[0]).toHaveTextContent(/<€0.01/);
    expect(items()[1]).toHaveTextContent(/^₫50,000 per unit/);
  });

  test('a script without a model is named as the cause, and no pack is offered', async () => {
    const recognizer = createLocalRecognizer({
      text: '\ufffd\ufffd\nねぎま ₩8,000',
    });
    const {readPhoto} = recognizer;
    recognizer.readPhoto = async (frame, options) => {
      const page = await readPhoto(frame, options);
      page.lines[0].unreadable = true;
      return page;
    };
    const translator = createLocalTranslator({ready: []});
    await freeze(
      '',
      {from: 'KRW', translateOn: true},
      {recognizer, translator},
    );
    expect(screen.getByText(/cannot read this script/)).toBeOnTheScreen();
    expect(screen.queryByText(/\ufffd|Download/)).not.toBeOnTheScreen();
  });

  test('a page in the home currency is not offered a swap away from it', async () => {
    await freeze('Soup 5,50 €\nSalad 7,00 €\nSteak 19,00 €');
    expect(items()[0]).toHaveTextContent(/€5.50/);
    expect(screen.queryByText('Use EUR')).not.toBeOnTheScreen();
  });

  test('a guess says so, and one tap corrects it', async () => {
    await freeze('Americano 4.5\nLatte 5.0\nMocha 5.5', {from: 'KRW'});
    expect(items()[2]).toHaveTextContent(/₩5,500/);
    expect(screen.getAllByText('Thousands assumed')).toHaveLength(3);
    await press('Use ₩5.5');
    expect(items()[2]).toHaveTextContent(/₩5.5$/);
  });

  test('a page in another currency offers it with one tap', async () => {
    const {store} = await freeze('Soup 5,50 €\nSalad 7,00 €\nSteak 19,00 €', {
      to: 'USD',
    });
    await press('Use EUR');
    expect(store.getState().settings.activePair).toEqual({
      from: 'EUR',
      to: 'USD',
    });
    expect(screen.queryByText(/These prices look like/)).toBeNull();
  });

  test('a missing pack is offered, and a failed download can be repeated', async () => {
    const translator = createLocalTranslator({ready: []});
    await freeze(
      'ねぎま 180円',
      {from: 'JPY', translateOn: true},
      {translator},
    );
    expect(
      screen.getByText(/^Translation unavailable without the Japanese pack/),
    ).toBeOnTheScreen();
    translator.failDownloads(true);
    await press('Download');
    expect(items()[0]).toHaveTextContent(/^ねぎま/);
    translator.failDownloads(false);
    await press('Try again');
    expect(items()[0]).toHaveTextContent(/^Chicken skewerねぎま/);
  });
});
