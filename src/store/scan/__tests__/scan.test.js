import {createLocalRecognizer} from 'services/recognizer/local';
import {
  historyClearRequested,
  historyRequested,
  scanDeleteRequested,
} from 'store/history/slice';
import {paywallClosed} from 'store/premium/slice';
import {selectScansLeft} from 'store/usage/slice';
import {pairSwapped, sourceCurrencyChosen} from 'store/settings/slice';
import {settingsRecord} from 'testing/records';
import {settle, startApp} from 'testing/startApp';
import {selectOpenScan} from '../selectors';
import {
  importRequested,
  itemCorrected,
  saveRequested,
  scanClosed,
  scanPairChosen,
  scanRequested,
} from '../slice';

const start = async (text, options) => {
  const app = await startApp({
    recognizer: createLocalRecognizer({text}),
    ...options,
  });
  const state = () => app.store.getState();
  return {
    ...app.services,
    state,
    send: async (...actions) => {
      actions.forEach(action => app.store.dispatch(action));
      await settle();
    },
    items: () => selectOpenScan(state()).items,
    left: () => selectScansLeft(state(), Date.now()),
    saved: () =>
      [...app.services.storage.scans.entries.values()].map(record =>
        JSON.parse(record),
      ),
  };
};
const fail = () => {
  throw new Error('disk full');
};

afterEach(() => jest.useRealTimers());

describe('the daily limit', () => {
  const scanAt = async (app, time) => {
    jest.useFakeTimers({
      now: new Date(time),
      doNotFake: ['nextTick', 'setTimeout'],
    });
    await app.send(importRequested());
    await app.send(scanClosed());
  };

  test('a double tap and a second reading are one scan', async () => {
    const app = await start('฿380');
    await app.send(scanRequested('a'), scanRequested('b'));
    await app.send(scanPairChosen({from: 'JPY', to: 'EUR'}));
    expect(app.left()).toBe(9);
  });

  test('the picture of a second tap is deleted', async () => {
    const app = await start('฿380');
    const uris = [await app.photos.pick(), await app.photos.pick()];
    await app.send(...uris.map(scanRequested));
    await app.send(scanClosed());
    expect([...app.photos.temporary]).toEqual([]);
  });

  test.each([
    ['a bad file', app => (app.photos.failWith = 'cutOff'), 'cutOff'],
    [
      'failed recognition',
      app => app.recognizer.setFailure('failed'),
      'failed',
    ],
    ['a picture with no text', app => app.recognizer.setText(''), null],
  ])('%s uses no scan', async (_, arrange, error) => {
    const app = await start('฿380');
    arrange(app);
    await app.send(importRequested());
    expect(app.state().scan.error).toBe(error);
    expect(app.left()).toBe(10);
  });

  test('the eleventh scan opens the Paywall and keeps no picture', async () => {
    const app = await start('฿380');
    for (let scan = 0; scan < 10; scan++) {
      await scanAt(app, '2027-01-06T23:58');
    }
    await app.send(scanRequested(await app.photos.pick()));
    expect(app.state().premium.prompt.limit).toBe('scans');
    expect(app.state().scan).toBeNull();
    await app.send(paywallClosed());
    expect(app.photos.temporary.size).toBe(0);
  });

  test('each local day has its own ten, also one that a flight west brings back', async () => {
    const app = await start('฿380');
    await scanAt(app, '2027-01-06T23:59');
    await scanAt(app, '2027-01-06T23:59');
    await scanAt(app, '2027-01-07T00:01');
    expect(app.left()).toBe(9);
    await scanAt(app, '2027-01-06T18:00');
    expect(app.left()).toBe(7);
  });
});

test('corrections outlive a change of source currency', async () => {
  const app = await start('Soup 120\nRice 380\nTea 45');
  await app.send(importRequested());
  const [soup, , tea] = app.items();
  await app.send(
    itemCorrected({item: soup, change: {amount: 11.7, currency: 'USD'}}),
    itemCorrected({item: tea, change: {removed: true}}),
  );
  await app.send(scanPairChosen({from: 'TWD', to: 'EUR'}));
  expect(app.items()).toMatchObject([
    {label: 'Soup', amount: 11.7, currency: 'USD', converted: 10, edited: true},
    {
      label: 'Rice',
      amount: 380,
      currency: 'TWD',
      converted: 10.27,
      edited: false,
    },
  ]);
  expect(app.state().settings.activePair.from).toBe('TWD');
});

test('prices stay when only their names could not be read', async () => {
  const app = await start('฿380');
  const {readPhoto} = app.recognizer;
  app.recognizer.readPhoto = (...args) => readPhoto(...args).then(fail);
  await app.send(importRequested());
  expect(app.state().scan).toMatchObject({status: 'done', error: null});
  expect(app.items()).toMatchObject([{converted: 10}]);
});

test('a fault in the flow is shown, and the next scan works', async () => {
  const app = await start('฿380');
  await app.send(importRequested());
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  // Converting this throws.
  await app.send(itemCorrected({item: app.items()[0], change: {amount: NaN}}));
  await app.send(saveRequested());
  expect(logged).toHaveBeenCalled();
  logged.mockRestore();
  expect(app.state().app.toast.text).toMatch(/Something went wrong/);
  await app.send(scanClosed(), importRequested());
  expect(app.items()).toMatchObject([{converted: 10}]);
});

test('a new travel currency converts to the home currency, also after a swap', async () => {
  const app = await start('¥185');
  await app.send(pairSwapped(), sourceCurrencyChosen('JPY'), importRequested());
  expect(app.items()).toMatchObject([{currency: 'JPY', converted: 1}]);
});

describe('History', () => {
  const scanned = async () => {
    const app = await start('ねぎま 185円', {
      records: {settings: settingsRecord({from: 'JPY'})},
    });
    await app.send(importRequested());
    return app;
  };

  test('an unsaved scan leaves no picture behind', async () => {
    const app = await scanned();
    await app.send(scanClosed());
    expect([
      ...app.photos.temporary,
      ...app.photos.thumbnails,
      ...app.saved(),
    ]).toEqual([]);
  });

  test('a scan is saved whole even when its screen closes at once', async () => {
    const app = await scanned();
    await app.send(saveRequested(), scanClosed());
    expect(app.saved()).toMatchObject([
      {
        sourceCurrency: 'JPY',
        rateDate: '2026-04-13',
        imageThumbPath: [...app.photos.thumbnails][0],
        items: [
          {
            originalText: 'ねぎま 185円',
            translatedText: 'Chicken skewer',
            amount: 185,
            converted: 1,
          },
        ],
      },
    ]);
  });

  test('saving again after a correction replaces the record', async () => {
    const app = await scanned();
    await app.send(saveRequested());
    await app.send(
      itemCorrected({item: app.items()[0], change: {amount: 0}}),
      saveRequested(),
    );
    expect(app.saved()).toMatchObject([
      {items: [{amount: 0, converted: 0, edited: true}]},
    ]);
    expect(app.state().history.keys).toHaveLength(1);
  });

  const holdNextWrite = app => {
    const {scans} = app.storage;
    const held = {};
    scans.beforeWrite = () => {
      scans.beforeWrite = () => {};
      return new Promise((resolve, reject) =>
        Object.assign(held, {resolve, reject}),
      );
    };
    return held;
  };

  test('a slow save does not overwrite the correction saved after it', async () => {
    const app = await scanned();
    const write = holdNextWrite(app);
    await app.send(saveRequested());
    await app.send(
      itemCorrected({item: app.items()[0], change: {amount: 370}}),
      saveRequested(),
    );
    write.resolve();
    await settle();
    expect(app.saved()).toMatchObject([{items: [{amount: 370}]}]);
  });

  test('the next scan starts during a slow save, and does not take its failure', async () => {
    const app = await scanned();
    const write = holdNextWrite(app);
    await app.send(saveRequested(), scanClosed());
    await app.send(importRequested());
    await app.send(saveRequested());
    write.reject(new Error('disk full'));
    await settle();
    expect(app.state().scan.save).toBe('saved');
    expect(app.saved()).toHaveLength(1);
  });

  test('a scan saved during a slow listing is listed once', async () => {
    const app = await scanned();
    let list;
    app.storage.scans.getAllKeys = () =>
      new Promise(resolve => (list = resolve));
    await app.send(historyRequested(), saveRequested());
    list([]);
    await settle();
    expect(app.state().history.keys).toHaveLength(1);
  });

  test('a failed save is shown, keeps no thumbnail and can be repeated', async () => {
    const app = await scanned();
    app.storage.scans.beforeWrite = fail;
    await app.send(saveRequested());
    expect(app.state().app.toast.text).toMatch(/could not be saved/);
    expect(app.photos.thumbnails.size).toBe(0);
    app.storage.scans.beforeWrite = () => {};
    await app.send(saveRequested());
    expect(app.state().scan.save).toBe('saved');
  });

  test.each([
    ['delete', app => scanDeleteRequested(app.state().history.keys[0])],
    ['clear all', () => historyClearRequested()],
  ])('%s takes the thumbnail too, or nothing', async (_, action) => {
    const app = await scanned();
    await app.send(saveRequested());
    await app.send(historyRequested());
    const kept = () => [
      app.saved().length,
      app.photos.thumbnails.size,
      app.state().history.keys.length,
    ];
    app.storage.scans.beforeWrite = fail;
    await app.send(action(app));
    expect(kept()).toEqual([1, 1, 1]);
    app.storage.scans.beforeWrite = () => {};
    await app.send(action(app));
    expect(kept()).toEqual([0, 0, 0]);
  });
});
