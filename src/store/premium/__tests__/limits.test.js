import {alertOptions, send, storedRecord} from 'testing/alertApp';
import {alertRecord, pairRecords, premiumRecords} from 'testing/records';
import {startApp} from 'testing/startApp';
import {alertActivated, alertDeleted, alertSubmitted} from '../../alerts/slice';
import {selectPairs} from '../../watchlist/selectors';
import {pairDeleted, pairMoved, pairSubmitted} from '../../watchlist/slice';
import {selectIsPremium, selectPrompt} from '../selectors';
import {
  paywallClosed,
  purchaseRequested,
  subscriptionChangeRequested,
} from '../slice';

const THREE = ['USD-JPY', 'THB-EUR', 'GBP-EUR'];
const buy = () => purchaseRequested('monthly');
const limitOf = app => selectPrompt(app.store.getState())?.limit;
const states = app =>
  Object.fromEntries(
    storedRecord(app, 'alerts').map(({id, state}) => [id, state]),
  );
const submit = (id, target, pair = {from: 'USD', to: 'JPY'}) =>
  alertSubmitted({id, pair, direction: 'above', target});

test('every saved alert counts, and the blocked one is saved after a purchase', async () => {
  const alerts = ['paused', 'triggered'].map((state, n) =>
    alertRecord({id: state, state, target: 150 + n}),
  );
  const app = await startApp(alertOptions({records: {alerts}}));
  await send(app, submit('paused', 170));
  expect(limitOf(app)).toBeUndefined();
  await send(app, submit('third', 160));
  expect(limitOf(app)).toBe('alerts');
  await send(app, buy(), buy());
  expect(limitOf(app)).toBeUndefined();
  expect(states(app)).toEqual({
    paused: 'paused',
    triggered: 'triggered',
    third: 'active',
  });
});

test('an alert on a fourth pair needs Premium, and brings its pair along', async () => {
  const app = await startApp({records: {pairs: pairRecords(...THREE)}});
  await send(app, submit('new', 0.007, {from: 'JPY', to: 'USD'}));
  expect(limitOf(app)).toBe('pairs');
  await send(app, buy());
  expect(storedRecord(app, 'alerts')).toMatchObject([
    {pairId: storedRecord(app, 'pairs')[3].id},
  ]);
});

test('leaving the Paywall forgets the blocked action', async () => {
  const app = await startApp({records: {pairs: pairRecords(...THREE)}});
  await send(
    app,
    pairSubmitted({from: 'CHF', to: 'EUR'}),
    paywallClosed(),
    buy(),
  );
  expect(selectIsPremium(app.store.getState())).toBe(true);
  expect(storedRecord(app, 'pairs')).toHaveLength(3);
});

test('the store refuses what the forms refuse, without asking for money', async () => {
  const app = await startApp(
    alertOptions({records: {pairs: pairRecords(...THREE)}}),
  );
  await send(
    app,
    pairSubmitted({from: 'USD', to: 'JPY'}),
    pairSubmitted({from: 'USD', to: 'USD'}),
    submit('zero', 0),
    submit('fine', 1.1234567),
    submit('twin', 150),
  );
  expect(limitOf(app)).toBeUndefined();
  expect(storedRecord(app, 'pairs')).toHaveLength(3);
  expect(storedRecord(app, 'alerts')).toHaveLength(1);
});

describe('after a lapse', () => {
  const lapse = async () => {
    const app = await startApp({
      records: {
        ...premiumRecords(),
        pairs: pairRecords(...THREE, 'CHF-EUR'),
        alerts: [
          {id: 'onFourth', pairId: 'CHF-EUR'},
          {id: 'first'},
          {id: 'second'},
          {id: 'third'},
          {id: 'byUser', state: 'paused', pausedBy: 'user'},
          {id: 'fired', state: 'triggered'},
        ].map((changes, n) => alertRecord({target: 200 + n, ...changes})),
      },
    });
    await send(
      app,
      pairMoved({id: 'CHF-EUR', index: 0}),
      subscriptionChangeRequested('lapse'),
    );
    return app;
  };
  const LAPSED = {
    onFourth: 'paused',
    first: 'active',
    second: 'active',
    third: 'paused',
    byUser: 'paused',
    fired: 'triggered',
  };

  test('the oldest stay usable, and the rest are read-only', async () => {
    const app = await lapse();
    expect(selectPairs(app.store.getState()).map(pair => pair.locked)).toEqual([
      true,
      false,
      false,
      false,
    ]);
    await send(
      app,
      alertActivated('third'),
      alertActivated('fired'),
      submit('third', 1),
    );
    expect(limitOf(app)).toBe('alerts');
    expect(states(app)).toEqual(LAPSED);
  });

  test('renewal resumes only what the lapse paused, after a restart too', async () => {
    const app = await startApp({storage: (await lapse()).services.storage});
    await send(app, buy());
    expect(states(app)).toEqual({
      ...LAPSED,
      onFourth: 'active',
      third: 'active',
    });
  });

  test('deleting frees a place, and never takes one from a running alert', async () => {
    const app = await lapse();
    await send(app, pairDeleted('THB-EUR'));
    expect(states(app)).toEqual(LAPSED);
    await send(app, alertDeleted('first'));
    expect(states(app)).toMatchObject({
      onFourth: 'active',
      second: 'active',
      third: 'paused',
    });
  });
});
