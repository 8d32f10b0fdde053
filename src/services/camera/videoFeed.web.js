import {LIVE_LONG_SIDE} from 'engine/tracking/limits';

const PHOTO_QUALITY = 0.95;
const POINTED_FOCUS = 'single-shot';

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

const paint = (video, canvas, scale) => {
  const width = Math.round(video.videoWidth * scale);
  const height = Math.round(video.videoHeight * scale);
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, {width, height});
  }
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.drawImage(video, 0, 0, width, height);
  return context;
};

/** Frames, photos and controls of a video element that is playing a camera's `track`. */
export const createVideoFeed = (video, track) => {
  const can = track.getCapabilities?.() ?? {};
  // Phones count zoom from 1, and webcams often from 100.
  const normalZoom = Math.max(1, can.zoom?.min ?? 1);
  const abilities = {
    hasTorch: [can.torch].flat().includes(true),
    maxZoom: (can.zoom?.max ?? 1) / normalZoom,
    canFocus: Boolean(can.focusMode?.includes(POINTED_FOCUS)),
  };
  const canvas = new OffscreenCanvas(1, 1);
  let fresh = Promise.resolve();

  // A camera that refuses a setting goes on as it was, which the preview shows.
  const apply = settings =>
    track.applyConstraints({advanced: [settings]}).catch(() => {});

  return {
    abilities,

    async nextFrame() {
      await fresh;
      if (track.readyState !== 'live') {
        // The frame that woke this call belongs to a later feed.
        return new Promise(() => {});
      }
      fresh = new Promise(resolve => video.requestVideoFrameCallback(resolve));
      const longSide = Math.max(video.videoWidth, video.videoHeight);
      const {width, height, data} = paint(
        video,
        canvas,
        Math.min(1, LIVE_LONG_SIDE / longSide),
      ).getImageData(0, 0, canvas.width, canvas.height);
      return {width, height, data: new Uint8Array(data.buffer)};
    },

    async takePhoto() {
      const photo = paint(video, new OffscreenCanvas(1, 1), 1).canvas;
      return URL.createObjectURL(
        await photo.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY}),
      );
    },

    adjust({torch, zoom}) {
      if (abilities.hasTorch) {
        apply({torch});
      }
      if (abilities.maxZoom > 1) {
        apply({zoom: clamp(zoom * normalZoom, can.zoom.min, can.zoom.max)});
      }
    },

    focus({x, y}) {
      const {clientWidth, clientHeight, videoWidth, videoHeight} = video;
      const cover = Math.max(
        clientWidth / videoWidth,
        clientHeight / videoHeight,
      );
      const point = {
        x: 0.5 + (x - clientWidth / 2) / (cover * videoWidth),
        y: 0.5 + (y - clientHeight / 2) / (cover * videoHeight),
      };
      if (abilities.canFocus) {
        apply({focusMode: POINTED_FOCUS, pointsOfInterest: [point]});
      }
    },
  };
};
