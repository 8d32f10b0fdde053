import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {failure} from '../failure';

const [WIDTH, HEIGHT] = [360, 640];
const BLANK = {
  width: WIDTH,
  height: HEIGHT,
  data: new Uint8Array(4 * WIDTH * HEIGHT),
};

/**
 * A camera that the caller drives. It gives one blank frame each time it starts, and one more
 * for each `sendFrame()`. `answer` is the user's reply when asked for permission, and `error`
 * is what the preview reports in place of starting.
 */
export const createLocalCamera = ({
  permission = 'granted',
  answer = 'granted',
  error = null,
  liveFrames = true,
  abilities = {hasTorch: true, maxZoom: 4, canFocus: true},
} = {}) => {
  const state = {
    active: false,
    torch: false,
    zoom: 1,
    focus: null,
    settingsOpened: 0,
  };
  let hasFrame = false;
  let waiting = [];

  const sendFrame = () => {
    hasFrame = !waiting.length;
    waiting.forEach(resolve => resolve(BLANK));
    waiting = [];
  };
  const handle = {
    async nextFrame() {
      if (!liveFrames) {
        throw failure('noLiveFrames');
      }
      const frame = new Promise(resolve => waiting.push(resolve));
      if (hasFrame) {
        sendFrame();
      }
      return frame;
    },
    takePhoto: async () => 'local:shutter',
    focus: point => {
      state.focus = point;
    },
  };

  const Preview = ({ref, active, torch, zoom, onReady, onError, style}) => {
    useImperativeHandle(ref, () => handle, []);
    const start = useEffectEvent(() =>
      error ? onError(error) : onReady(abilities),
    );
    useEffect(() => {
      Object.assign(state, {torch, zoom});
    }, [torch, zoom]);
    useEffect(() => {
      if (!active) {
        return undefined;
      }
      state.active = hasFrame = !error;
      start();
      return () => {
        state.active = hasFrame = false;
        waiting = [];
      };
    }, [active]);
    return <View testID="camera-preview" style={style} />;
  };

  return {
    permission: async () => permission,
    requestPermission: async () => {
      permission = permission === 'unasked' ? answer : permission;
      return permission;
    },
    openSettings: () => {
      state.settingsOpened++;
    },
    Preview,
    state,
    sendFrame,
    setPermission: value => {
      permission = value;
    },
  };
};
