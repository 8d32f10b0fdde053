import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {counted} from './common';

/** A YYYY-MM-DD day, with its year only when that is not this one. */
export const shortDay = day => {
  const date = parseISO(day);
  const thisYear = date.getFullYear() === new Date().getFullYear();
  return format(date, thisYear ? 'd MMM' : 'd MMM yyyy');
};

export const moment = (instant, now) => {
  const date = new Date(instant);
  const daysAgo = differenceInCalendarDays(now, date);
  const day =
    ['today', 'yesterday'][daysAgo] ?? shortDay(format(date, 'yyyy-MM-dd'));
  return `${day} at ${format(date, 'HH:mm')}`;
};

const recentDay = (day, now) => {
  const daysAgo = differenceInCalendarDays(now, parseISO(day));
  return daysAgo >= 0 && daysAgo < 7
    ? format(parseISO(day), 'EEE')
    : shortDay(day);
};

const span = age => {
  const minutes = Math.floor(age / 60000);
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return hours < 48 ? `${hours} h` : counted(Math.floor(hours / 24), 'day');
};

export const rates = {
  age: age => {
    if (age === Infinity) {
      return 'Rates may be old';
    }
    return age < 60000 ? 'Rates just updated' : `Rates ${span(age)} old`;
  },
  sample: 'Sample rates',
  details: badge => `${badge}, show date and source`,
  title: 'Exchange rates',
  published: (code, day) =>
    `${code} rate of ${format(parseISO(day), 'EEE d MMM yyyy')}`,
  source: {
    ecb: 'European Central Bank reference rate, through Frankfurter',
    blend: 'Blended from central banks by Frankfurter',
    sample: 'Sample rate for trying the app, not a real one',
  },
  fetched: (instant, now) => `Fetched ${moment(instant, now)}`,
  reference:
    'These are mid-market rates. Cards and exchange desks add their own margin.',
  refresh: 'Refresh rates',
  refreshing: 'Refreshing rates…',
  never: 'Rates have not been fetched yet.',
  lastRefresh: (instant, now) => `Last checked ${moment(instant, now)}`,
  outcome: {
    complete: 'The latest rates arrived.',
    partial:
      'Only the major currencies arrived. The others keep their earlier rates.',
    outdated: 'The service sent older rates, so the saved ones were kept.',
    offline: 'The rate service could not be reached.',
    timeout: 'The rate service took too long to answer.',
    refused: 'The rate service turned the request down.',
    malformed: 'The rate service sent an unreadable reply.',
  },
  connectOnce: 'Connect once to download rates',
  downloading: 'Downloading rates…',
  missing: names => `No rate for ${names.join(' or ')}`,
  none: 'No rate yet',
  change: (percent, day, now) => `${percent} since ${recentDay(day, now)}`,
  unchanged: (day, now) => `Unchanged since ${recentDay(day, now)}`,
  spokenChange: (up, change) => `${up ? 'Up' : 'Down'} ${change}`,
  chart: {
    span: days => `Past ${counted(days, 'day')}`,
    point: (day, rate) => `${format(parseISO(day), 'EEE d MMM')}: ${rate}`,
    day: shortDay,
    range: (low, high) => `Low\u00a0${low} · High\u00a0${high}`,
    target: target => `Target ${target}`,
    empty: 'The chart appears once earlier rates have been downloaded.',
  },
};
