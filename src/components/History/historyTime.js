import {format} from 'date-fns/format';

export const historyTime = instant =>
  format(new Date(instant), 'd MMM yyyy, HH:mm');
