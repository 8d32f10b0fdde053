import {SAMPLE_RATES} from 'engine/money/sampleRates';
import {sampleHistory} from 'engine/rates/sampleHistory';
import {failure} from '../failure';

/**
 * A fixed `snapshot` of {date, rates} with a made-up history, or a chosen `failure` code.
 * Both can be changed on the returned object.
 */
export const createLocalRates = options => {
  const answer = reply => async start => {
    if (source.failure) {
      throw failure(source.failure);
    }
    return reply(start);
  };
  const source = {
    snapshot: SAMPLE_RATES,
    failure: null,
    ...options,
    latest: answer(() => ({...source.snapshot, source: 'sample'})),
    history: answer(start => sampleHistory(source.snapshot, start)),
    others: answer(() => ({})),
  };
  return source;
};
