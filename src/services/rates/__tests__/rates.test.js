import {shiftDay} from 'engine/rates/days';
import {createClient} from 'network/client';
import {startRateServer} from '../../../../e2e/support/rateServer';
import {createRates} from '../index';
import {createLocalRates} from '../local';

let server;
beforeEach(async () => {
  server = await startRateServer();
});
afterEach(() => server.close());

const real = options =>
  createRates(createClient({baseURL: server.url, ...options}));
const sending =
  (body, status = 200) =>
  response =>
    response.writeHead(status).end(body);

test.each([
  ['Frankfurter', real],
  ['the local version', createLocalRates],
])(
  '%s gives the latest rates and a history that ends on them',
  async (_, create) => {
    const source = create();
    const {date, rates} = await source.latest();
    expect(rates).toMatchObject({THB: 38, USD: 1.17});
    const days = await source.history(shiftDay(date, -14));
    expect(Object.keys(days)).toHaveLength(11);
    expect(days[date]).toEqual(rates);
  },
);

test('asks past the cache, within 10 s, and says nothing about the user', async () => {
  const source = real();
  const {date} = await source.latest();
  await source.history(date);
  expect((await source.others(date))[date].VND).toBe(30800);
  expect(server.requests.map(({url}) => url)).toEqual([
    '/v1/latest',
    `/v1/${date}..`,
    `/v2/rates?from=${date}`,
  ]);
  for (const {headers} of server.requests) {
    expect(headers['cache-control']).toMatch(/no-cache/);
  }
  expect(createClient().defaults).toMatchObject({
    timeout: 10000,
    withCredentials: false,
  });
});

describe.each(['latest', 'history', 'others'])('%s', route => {
  test.each([
    ['404', sending('{"message":"not found"}', 404), 'refused'],
    ['429', sending('', 429), 'refused'],
    ['an HTML outage page', sending('<h1>Bad gateway</h1>', 502), 'refused'],
    ['a Wi-Fi sign-in page', sending('<h1>Sign in</h1>'), 'malformed'],
    ['an empty body', sending(''), 'malformed'],
    ['no data', sending('[]'), 'malformed'],
    ['null', sending('null'), 'malformed'],
    ['cut-off JSON', sending('[{"date":"2026-04-13","base":"EU'), 'malformed'],
    ['a dropped connection', response => response.destroy(), 'offline'],
  ])('rejects %s', async (_, fault, code) => {
    server.faults[route] = fault;
    await expect(real()[route](server.date)).rejects.toMatchObject({code});
  });
});

test.each([
  ['no answer', () => {}],
  ['an answer that stalls halfway', response => response.write('{"amount":1')],
])('times out on %s', async (_, fault) => {
  server.faults.latest = fault;
  await expect(real({timeout: 100}).latest()).rejects.toMatchObject({
    code: 'timeout',
  });
});
