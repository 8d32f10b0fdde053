import {useEffect, useState} from 'react';
import {useServices} from 'hooks/useServices';

// Twenty frames a second follow a hand well enough, and spare the battery.
const FRAME_MS = 50;
const RETRY_MS = 1000;

const NO_LIVE_FRAMES = {chips: [], lines: [], hint: 'noLiveFrames'};

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** The recogniser's view of the latest frame while `running`, else null. It stays out of Redux. */
export const useLiveReading = (
  preview,
  running,
  {currency, premium, labels},
) => {
  const {recognizer} = useServices();
  const [reading, setReading] = useState(null);

  useEffect(() => {
    if (running) {
      return () => {
        recognizer.resetLive();
        setReading(null);
      };
    }
  }, [recognizer, running]);

  useEffect(() => {
    let current = running;
    const readNext = async () => {
      const frame = await preview.current.nextFrame();
      return (
        current && recognizer.readFrame(frame, {currency, premium, labels})
      );
    };
    const loop = async () => {
      while (current) {
        const paced = pause(FRAME_MS);
        // Old chips must not stay on a picture that is no longer being read.
        const result = await readNext().catch(() => NO_LIVE_FRAMES);
        if (current) {
          setReading(result);
          await (result === NO_LIVE_FRAMES ? pause(RETRY_MS) : paced);
        }
      }
    };
    loop();
    return () => {
      current = false;
    };
  }, [preview, recognizer, running, currency, premium, labels]);

  return running ? reading : null;
};
