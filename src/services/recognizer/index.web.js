import {proxy, transfer, wrap} from 'comlink';

const startWorker = () => {
  const worker = new Worker(
    new URL('./recognizer.worker.js', import.meta.url),
    {
      type: 'module',
    },
  );
  const remote = wrap(worker);
  remote.start(new URL('models/', document.baseURI).href);

  // A worker that has died answers nothing, so the calls under way are answered here.
  const waiting = new Set();
  let death = null;
  const stop = error => {
    worker.terminate();
    death = {error};
    waiting.forEach(answer => answer(death));
  };
  worker.onerror = () =>
    stop({code: 'failed', message: 'The recogniser stopped.'});

  return {
    stop,
    isDead: () => death !== null,
    call: (...args) =>
      new Promise((answer, reject) => {
        waiting.add(answer);
        remote
          .call(...args)
          .then(answer, reject)
          .finally(() => waiting.delete(answer));
      }),
  };
};

const handOver = ({width, height, data}) =>
  transfer({width, height, data}, [data.buffer]);

/** The scan session in a worker, so that reading never holds up the page. */
export const createRecognizer = () => {
  let worker = null;

  const call = async (method, ...args) => {
    if (!worker || worker.isDead()) {
      worker = startWorker();
    }
    const {stop, call: ask} = worker;
    const {value, error} = await ask(method, ...args);
    if (!error) {
      return value;
    }
    // The runtime never recovers from a failed start, so the next try gets a new worker.
    if (method === 'prepare') {
      stop(error);
    }
    throw Object.assign(new Error(error.message), error);
  };

  return {
    prepare: () => call('prepare'),
    readPhoto: (frame, options, onPrices) =>
      call('readPhoto', handOver(frame), options, onPrices && proxy(onPrices)),
    readFrame: (frame, options) => call('readFrame', handOver(frame), options),
    resetLive: () => {
      worker?.call('resetLive');
    },
  };
};
