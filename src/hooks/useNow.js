import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

const MINUTE = 60000;

/** The time, with a re-render on each full minute and on return to the foreground. */
export const useNow = () => {
  const foreground = useSelector(state => state.app.foreground);
  const [tick, setTick] = useState(0);
  useEffect(() => {
    if (foreground) {
      const timer = setTimeout(
        () => setTick(tick + 1),
        MINUTE - (Date.now() % MINUTE),
      );
      return () => clearTimeout(timer);
    }
  }, [foreground, tick]);
  return Date.now();
};
