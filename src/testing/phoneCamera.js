// The native side of VisionCamera. The library's own components and hooks run on top of it.
import {useEffect} from 'react';
import {View} from 'react-native';

const subscription = {remove: () => {}};
const listeners = {};
const listen = event => listener => {
  listeners[event] = listener;
  return subscription;
};

const controller = {
  maxZoom: 8,
  setZoom: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
  focusTo: jest.fn(async () => {}),
};
const session = {
  configure: jest.fn(async () => [controller]),
  start: jest.fn(async () => listeners.started()),
  stop: jest.fn(async () => listeners.stopped()),
  addOnStartedListener: listen('started'),
  addOnStoppedListener: listen('stopped'),
  addOnErrorListener: listen('error'),
};
const device = {hasTorch: true, supportsFocusMetering: true};
const deviceFactory = {
  cameraDevices: [device],
  getDefaultCamera: jest.fn(() => device),
  addOnCameraDevicesChangedListener: () => subscription,
};
const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({filePath: '/cache/shot.jpg'})),
};
const frameOutput = {setOnFrameDroppedCallback: () => {}};
const orientationManager = {
  currentOrientation: 'up',
  startOrientationUpdates: () => {},
  stopOrientationUpdates: () => {},
};
const factory = {
  cameraPermissionStatus: 'authorized',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => deviceFactory,
  createCameraSession: async () => session,
  createPreviewOutput: () => ({}),
  createPhotoOutput: jest.fn(() => photoOutput),
  createFrameOutput: jest.fn(() => frameOutput),
  createOrientationManager: jest.fn(() => orientationManager),
};
const previewView = {createMeteringPoint: (x, y) => ({x, y})};

/** By the name of the interface that each one stands for. */
export const natives = {
  CameraController: controller,
  CameraDevice: device,
  CameraDeviceFactory: deviceFactory,
  CameraFactory: factory,
  CameraFrameOutput: frameOutput,
  CameraPhotoOutput: photoOutput,
  CameraSession: session,
  FrameConverter: {convertFrameToImage: jest.fn()},
  OrientationManager: orientationManager,
  PreviewViewMethods: previewView,
};

export const sendFrame = frame => listeners.frame(frame);
export const sendError = error => listeners.error(error);

const PreviewView = ({hybridRef}) => {
  useEffect(() => hybridRef(previewView), [hybridRef]);
  return <View />;
};

/** Stands for react-native-nitro-modules. */
export const nitro = {
  NitroModules: {createHybridObject: name => natives[name]},
  getHostComponent: () => PreviewView,
  callback: work => work,
};

/** Stands for react-native-vision-camera-worklets. */
export const frameThread = {
  provider: {
    createAsyncRunner: () => {},
    createRuntimeForThread: () => ({
      setOnFrameCallback: (output, onFrame) => listen('frame')(onFrame),
    }),
  },
};

/** Stands for react-native-worklets. */
export const worklets = {
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: next => {
      value = next;
    },
  }),
  scheduleOnRN: (work, ...args) => work(...args),
};
