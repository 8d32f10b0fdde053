import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Camera,
  CommonResolutions,
  VisionCamera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {failure} from '../failure';
import {useLiveFrames} from './useLiveFrames';

// The shape of the preview and of live frames, and a little over what the recogniser keeps.
const PHOTO = {
  targetResolution: CommonResolutions.QHD_4_3,
  containerFormat: 'jpeg',
};

// Android rejects a zoom or a focus that the next one overtakes, and the preview shows the outcome.
const ignore = () => {};

export const PhonePreview = ({
  ref,
  active,
  torch = false,
  zoom = 1,
  onReady,
  onError,
  style,
}) => {
  const camera = useRef(null);
  const [device, setDevice] = useState(null);
  const [running, setRunning] = useState(false);
  // 'untried', then 'accepted' or 'refused': whether the camera gives frames beside photos.
  const [frames, setFrames] = useState('untried');
  const photoOutput = usePhotoOutput(PHOTO);
  const {frameOutput, nextFrame} = useLiveFrames();
  const withFrames = frames !== 'refused';

  const reportError = useEffectEvent(reason => onError(reason));
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : reportError('noCamera')),
      () => reportError('failed'),
    );
  }, []);

  const reportReady = useEffectEvent(({maxZoom}) =>
    onReady({
      hasTorch: device.hasTorch,
      maxZoom: Math.max(1, maxZoom),
      canFocus: device.supportsFocusMetering,
    }),
  );
  const controller = () => camera.current?.controller;
  const ready = active && running;
  useEffect(() => {
    if (ready) {
      reportReady(controller());
    }
  }, [ready]);

  // As props, these would be set while the camera is stopped, fail, and not be set again.
  useEffect(() => {
    if (ready) {
      controller().setZoom(zoom).catch(ignore);
    }
  }, [ready, zoom]);
  useEffect(() => {
    if (ready && device.hasTorch) {
      controller()
        .setTorchMode(torch ? 'on' : 'off')
        .catch(ignore);
    }
  }, [ready, torch, device]);

  useImperativeHandle(
    ref,
    () => ({
      nextFrame: () =>
        withFrames ? nextFrame() : Promise.reject(failure('noLiveFrames')),
      takePhoto: async () => {
        const {filePath} = await photoOutput.capturePhotoToFile(
          {flashMode: 'off', enableShutterSound: false},
          {},
        );
        return `file://${filePath}`;
      },
      focus: point => camera.current?.focusTo(point).catch(ignore),
    }),
    [nextFrame, photoOutput, withFrames],
  );

  const handleError = () => {
    if (VisionCamera.cameraPermissionStatus !== 'authorized') {
      onError('denied');
    } else if (frames === 'untried') {
      setFrames('refused');
    } else {
      onError('failed');
    }
  };

  return (
    device && (
      <Camera
        key={withFrames}
        ref={camera}
        style={style}
        device={device}
        isActive={active}
        outputs={withFrames ? [frameOutput, photoOutput] : [photoOutput]}
        // Otherwise iOS sizes frames for the screen, up to 12 megapixels each.
        constraints={withFrames ? [{resolutionBias: frameOutput}] : []}
        // The default follows the phone's tilt, and chips would no longer sit on their prices.
        orientationSource="interface"
        resizeMode="cover"
        onConfigured={() => withFrames && setFrames('accepted')}
        onStarted={() => setRunning(true)}
        onStopped={() => setRunning(false)}
        onError={handleError}
      />
    )
  );
};
