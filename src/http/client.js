import axios from 'axios';
import {RATE_SERVICE} from './addresses';
import {UNCACHED} from './uncached';

export const createClient = overrides =>
  axios.create({
    baseURL: RATE_SERVICE,
    timeout: 10000,
    withCredentials: false,
    transitional: {clarifyTimeoutError: true},
    ...UNCACHED,
    ...overrides,
  });
