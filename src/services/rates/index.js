import {readLatest, readRows, readSeries} from 'engine/rates/replies';
import {PATH} from 'network/addresses';
import {createClient} from 'network/client';
import {failure} from '../failure';

const causeOf = error => {
  if (error.code === 'ETIMEDOUT') {
    return 'timeout';
  }
  return error.response?.status >= 300 ? 'refused' : 'offline';
};

/**
 * The RatesSource on Frankfurter. Each call rejects with an `error.code` of 'offline', 'timeout',
 * 'refused' or 'malformed'. `history` and `others` give {day: {code: units per euro}}.
 */
export const createRates = (client = createClient()) => {
  const get = async (path, read) => {
    const reply = await client.get(path).catch(error => {
      throw failure(causeOf(error));
    });
    const usable = read(reply.data);
    if (!usable) {
      throw failure('malformed');
    }
    return usable;
  };
  return {
    latest: async () => ({
      ...(await get(PATH.latest, readLatest)),
      source: 'ecb',
    }),
    history: start => get(PATH.history(start), readSeries),
    others: start => get(PATH.others(start), readRows),
  };
};
