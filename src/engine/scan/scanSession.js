import {createLiveReader} from './liveReader.js';
import {readPhoto} from './photoReader.js';

// onnxruntime-react-native rejects with strings.
const failure = cause =>
  Object.assign(new Error(cause?.message ?? String(cause)), {
    code: cause?.code === 'noModels' ? 'noModels' : 'failed',
  });

/**
 * The Recognizer on every platform: live frames, the shutter and imported photos.
 * `openOcr()` gives a createOcr(...), or rejects with the code 'noModels'.
 */
export const createScanSession = openOcr => {
  let opening = null;
  let live = {};
  let lastJob = Promise.resolve();

  const open = () => {
    opening ??= (async () => {
      const ocr = await openOcr();
      await ocr.warmUp();
      return ocr;
    })().catch(cause => {
      opening = null;
      throw cause;
    });
    return opening;
  };

  // One job at a time, so that a photo shares the processor with no live frame.
  const inTurn = job => {
    const result = lastJob
      .then(open)
      .then(job)
      .catch(cause => {
        throw failure(cause);
      });
    lastJob = result.catch(() => {});
    return result;
  };

  return {
    prepare: () => inTurn(() => {}),
    readPhoto: (frame, {currency, premium}, onPrices) =>
      inTurn(ocr => readPhoto(ocr, frame, {currency, premium, onPrices})),
    readFrame(frame, options) {
      // A frame that is still waiting its turn at a reset belongs to the old view.
      const own = live;
      return inTurn(ocr => {
        own.read ??= createLiveReader(ocr);
        return own.read(frame, options);
      });
    },
    resetLive: () => {
      live = {};
    },
  };
};
