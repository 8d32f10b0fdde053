import {INTERVAL_MINUTES} from './interval';

const MINUTE = 60000;

export const createBackground = () => {
  let task;
  let timer;
  return {
    register: work => {
      task = work;
    },
    start: async () => {
      let last = Date.now();
      // One long timer would stand still while the computer sleeps.
      timer = setInterval(() => {
        if (Math.abs(Date.now() - last) >= INTERVAL_MINUTES * MINUTE) {
          last = Date.now();
          task();
        }
      }, MINUTE);
      return true;
    },
    stop: async () => clearInterval(timer),
    status: async () => 'whileOpen',
    openSettings: null,
  };
};
