import {shiftDay} from 'engine/rates/days';
import {plot} from './plot';
import {Trend} from './Trend';

const SIZE = {width: 96, height: 52};
const DAYS = 30;

export const Sparkline = ({points}) => {
  const start = points.length > 0 && shiftDay(points.at(-1).date, -DAYS);
  const recent = points.filter(point => point.date >= start);
  return recent.length < 2 ? null : (
    <Trend shape={plot(recent, SIZE)} size={SIZE} />
  );
};
