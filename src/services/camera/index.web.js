import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {createVideoFeed} from './videoFeed.web';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const REASONS = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'noCamera',
};

const openWebcam = async () => {
  // Browsers offer no camera to a page that is not served securely.
  if (!navigator.mediaDevices) {
    throw new DOMException('No camera is on offer.', 'NotFoundError');
  }
  return navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: 'environment',
      width: 1920,
      height: 1080,
      resizeMode: 'none',
      // A browser hides the zoom from a page that did not ask for it.
      zoom: true,
    },
  });
};

const close = stream => stream.getTracks().forEach(track => track.stop());

/** Plays a stream in `video` until the returned function is called. */
const play = (video, openStream, {onFeed, onError}) => {
  let stopped = false;
  const opening = openStream();
  const fail = error => stopped || onError(REASONS[error.name] ?? 'failed');
  opening
    .then(async stream => {
      if (stopped) {
        return;
      }
      const [track] = stream.getVideoTracks();
      track.onended = fail;
      video.srcObject = stream;
      await video.play();
      if (!stopped) {
        onFeed(createVideoFeed(video, track));
      }
    })
    .catch(fail);
  return () => {
    stopped = true;
    opening.then(close, () => {});
  };
};

/** A Preview that plays the MediaStream which `openStream()` promises. */
export const createPreview = openStream => {
  const Preview = ({
    ref,
    active,
    torch = false,
    zoom = 1,
    onReady,
    onError,
    style,
  }) => {
    const video = useRef(null);
    const current = useRef(null);
    const [feed, setFeed] = useState(null);
    const ready = useEffectEvent(started => {
      current.current = started;
      setFeed(started);
      onReady(started.abilities);
    });
    const failed = useEffectEvent(reason => onError(reason));

    useEffect(() => {
      if (active) {
        return play(video.current, openStream, {
          onFeed: started => ready(started),
          onError: reason => failed(reason),
        });
      }
    }, [active]);

    useEffect(() => {
      feed?.adjust({torch, zoom});
    }, [feed, torch, zoom]);

    useImperativeHandle(
      ref,
      () => ({
        nextFrame: async () => current.current.nextFrame(),
        takePhoto: async () => current.current.takePhoto(),
        focus: point => current.current?.focus(point),
      }),
      [],
    );

    return (
      <View testID="camera-preview" style={style}>
        <video ref={video} muted playsInline aria-hidden style={VIDEO_STYLE} />
      </View>
    );
  };
  return Preview;
};

export const createCamera = () => ({
  // A browser asks when the Preview starts, and the Preview reports a refusal.
  permission: async () => 'granted',
  // Any other failure is the Preview's to report.
  requestPermission: () =>
    openWebcam()
      .then(close)
      .then(
        () => 'granted',
        error => (REASONS[error.name] === 'denied' ? 'denied' : 'granted'),
      ),
  openSettings: null,
  Preview: createPreview(openWebcam),
});
