// Frankfurter's three routes on a loopback port. Jest imports this too.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {SAMPLE_RATES} from '../../src/engine/money/sampleRates.js';
import {dayOf, isWeekend, shiftDay} from '../../src/engine/rates/days.js';
import {sampleHistory} from '../../src/engine/rates/sampleHistory.js';

const ONLY_IN_V2 = 'AED ARS COP EGP GEL KWD MAD PEN RUB SAR TWD VND'.split(' ');

const lastWorkingDay = (day = dayOf(Date.now())) =>
  isWeekend(day) ? lastWorkingDay(shiftDay(day, -1)) : day;

const without = (rates, codes) =>
  Object.fromEntries(
    Object.entries(rates).filter(([code]) => !codes.includes(code)),
  );

const v1Rates = rates => without(rates, ['EUR', ...ONLY_IN_V2]);

const REPLIES = {
  latest: ({date, rates}) => ({
    amount: 1,
    base: 'EUR',
    date,
    rates: v1Rates(rates),
  }),
  history: (today, start) => ({
    amount: 1,
    base: 'EUR',
    start_date: start,
    end_date: today.date,
    rates: Object.fromEntries(
      Object.entries(sampleHistory(today, start)).map(([date, rates]) => [
        date,
        v1Rates(rates),
      ]),
    ),
  }),
  others: (today, start) =>
    Object.entries(sampleHistory(today, start)).flatMap(([date, rates]) =>
      Object.entries(without(rates, ['EUR'])).map(([quote, rate]) => ({
        date,
        base: 'EUR',
        quote,
        rate,
      })),
    ),
};

// As on the real service, v2 refuses any other query parameter.
const ROUTES = {
  latest: /^\/v1\/latest$/,
  history: /^\/v1\/(\d{4}-\d\d-\d\d)\.\.$/,
  others: /^\/v2\/rates\?from=(\d{4}-\d\d-\d\d)$/,
};

/**
 * Serves `date` and `rates` (the sample ones, with the changes given) and a made-up past.
 * Both can be changed on the result. `faults[route]` answers in a route's place, given the
 * response, and `requests` lists what was asked.
 */
export const startRateServer = async (changes = {}) => {
  const service = {
    date: lastWorkingDay(),
    rates: {...SAMPLE_RATES.rates, ...changes},
    faults: {},
    requests: [],
  };
  const server = createServer(({url, headers}, response) => {
    service.requests.push({url, headers});
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Content-Type', 'application/json');
    const route = Object.keys(ROUTES).find(name => ROUTES[name].test(url));
    if (!route) {
      response.writeHead(404).end('{"message":"not found"}');
    } else if (service.faults[route]) {
      service.faults[route](response);
    } else {
      const [, start] = url.match(ROUTES[route]);
      response.end(JSON.stringify(REPLIES[route](service, start)));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(service, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  });
};
