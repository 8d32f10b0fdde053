import {useCallback, useEffect, useState} from 'react';
import {useServices} from 'hooks/useServices';

const UNBLOCKED = ['loading', 'ready', 'checking', 'granted'];

/**
 * Whether scanning can start. `blocked` names what stands in the way, if anything.
 * Each return to the screen checks again, since the user may have changed a system setting.
 */
export const useCameraAccess = visible => {
  const {camera, recognizer} = useServices();
  // 'checking' | 'granted' | 'unasked' | 'denied' | 'noCamera' | 'failed'
  const [cameraState, setCameraState] = useState('checking');
  // 'loading' | 'ready' | 'noModels' | 'recognizer'
  const [modelState, setModelState] = useState('loading');

  const check = useCallback(
    permission => {
      permission.then(setCameraState, () => setCameraState('failed'));
      recognizer.prepare().then(
        () => setModelState('ready'),
        error =>
          setModelState(error.code === 'noModels' ? 'noModels' : 'recognizer'),
      );
    },
    [recognizer],
  );

  useEffect(() => {
    if (visible) {
      check(camera.permission());
    }
  }, [camera, check, visible]);

  return {
    allowed: cameraState === 'granted',
    modelsReady: modelState === 'ready',
    blocked: [modelState, cameraState].find(
      state => !UNBLOCKED.includes(state),
    ),
    onCameraError: setCameraState,
    retry: () => check(camera.requestPermission()),
  };
};
