export const RATE_SERVICE = 'https://api.frankfurter.dev';

// Euro-based and for every currency, so that no request says what the user follows.
export const PATH = {
  latest: '/v1/latest',
  history: start => `/v1/${start}..`,
  others: start => `/v2/rates?from=${start}`,
};
