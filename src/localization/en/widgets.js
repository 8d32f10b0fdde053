import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

export const widgets = {
  empty: 'Add a pair in the app',
  noRate: '–',
  // A widget may go unrefreshed for long, so it names the day and never an age.
  dated: day => `Rates of ${format(parseISO(day), 'd MMM yyyy')}`,
  withoutRates: 'Open the app to get rates',
  spoken: ({from, to}, rate) => `${from} to ${to}: ${rate ?? 'no rate'}`,
};
