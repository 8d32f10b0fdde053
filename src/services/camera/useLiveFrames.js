import {useState} from 'react';
import {HybridFrameConverter, useFrameOutput} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import {LIVE_LONG_SIDE} from 'engine/tracking/limits';
import {failure} from '../failure';
import {fitWithin, rgbaBuffer} from '../photos/pixels';

const OPTIONS = {
  // Android's preview is 4:3.
  targetResolution: {width: (LIVE_LONG_SIDE * 3) / 4, height: LIVE_LONG_SIDE},
  pixelFormat: 'yuv',
  // Android's converter turns a sideways frame the wrong way, so frames must arrive upright.
  enablePhysicalBufferRotation: true,
  // Dropping frames while one is copied is the plan, and needs no warning.
  onFrameDropped: () => {},
};

const copyPixels = frame => {
  'worklet';
  const whole = HybridFrameConverter.convertFrameToImage(frame);
  let fitted;
  try {
    const {width, height} = fitWithin(whole, LIVE_LONG_SIDE);
    fitted = whole.resize(width, height);
    return {width, height, buffer: rgbaBuffer(fitted.toRawPixelData())};
  } finally {
    fitted?.dispose();
    whole.dispose();
  }
};

/** `onFrame` runs on the camera's thread, and copies a frame only when `nextFrame` has asked. */
const createFrameTap = () => {
  const wanted = createSynchronizable(false);
  let waiting;
  const deliver = ({width, height, buffer}) =>
    waiting.resolve({width, height, data: new Uint8Array(buffer)});
  const refuse = () => waiting.reject(failure('noLiveFrames'));

  return {
    nextFrame: () =>
      new Promise((resolve, reject) => {
        waiting = {resolve, reject};
        wanted.setBlocking(true);
      }),
    onFrame: frame => {
      'worklet';
      try {
        if (wanted.getBlocking()) {
          wanted.setBlocking(false);
          scheduleOnRN(deliver, copyPixels(frame));
        }
      } catch {
        scheduleOnRN(refuse);
      } finally {
        frame.dispose();
      }
    },
  };
};

export const useLiveFrames = () => {
  const [{nextFrame, onFrame}] = useState(createFrameTap);
  return {nextFrame, frameOutput: useFrameOutput({...OPTIONS, onFrame})};
};
