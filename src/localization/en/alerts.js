import {shortDay} from './rates';

export const alerts = {
  channel: 'Rate alerts',
  notice: ({pair: {from, to}, direction, target, rate, date, sample}) => ({
    title: `${from} → ${to} reached your target`,
    body: `1 ${from} = ${rate} ${to} (${sample ? 'sample rate' : 'rate'} of ${shortDay(date)}). Your target: ${target} or ${direction}.`,
  }),
};
