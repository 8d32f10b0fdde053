import {createLocalStorage} from '../../storage/local';
import {createLocalBilling} from '../local';

beforeEach(() => jest.useFakeTimers({now: Date.parse('2026-01-15T12:00Z')}));
afterEach(() => jest.useRealTimers());

test('a subscription renews until cancelled, then runs to the end of its period', async () => {
  const {records} = createLocalStorage();
  await createLocalBilling(records).purchase('monthly');
  jest.setSystemTime(Date.parse('2026-03-01T12:00Z'));
  const billing = createLocalBilling(records);
  const expiresAt = expect.stringMatching(/^2026-03-15/);
  expect(await billing.restore()).toEqual({
    premium: true,
    expiresAt,
    renews: true,
  });
  expect(await billing.cancel()).toEqual({
    premium: true,
    expiresAt,
    renews: false,
  });
  jest.setSystemTime(Date.parse('2026-03-16T12:00Z'));
  expect(await billing.getEntitlement()).toMatchObject({premium: false});
});

test('a lapse holds when the clock is set back', async () => {
  const billing = createLocalBilling(createLocalStorage().records);
  await billing.purchase('yearly');
  await billing.lapse();
  jest.setSystemTime(Date.parse('2026-01-01T12:00Z'));
  expect(await billing.getEntitlement()).toMatchObject({premium: false});
});
