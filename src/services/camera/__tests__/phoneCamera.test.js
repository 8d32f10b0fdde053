import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {declarationsOf} from 'testing/libraryShape';
import {natives, sendError, sendFrame, worklets} from 'testing/phoneCamera';
import {settle} from 'testing/startApp';
import {createCamera} from '..';

jest.mock(
  'react-native-nitro-modules',
  () => require('testing/phoneCamera').nitro,
);
jest.mock(
  'react-native-vision-camera-worklets',
  () => require('testing/phoneCamera').frameThread,
);
jest.mock(
  'react-native-worklets',
  () => require('testing/phoneCamera').worklets,
);

const {
  CameraController: controller,
  CameraFactory: factory,
  CameraSession: session,
  FrameConverter: converter,
} = natives;
const {expectShape} = declarationsOf(
  'react-native-vision-camera/src/index.ts',
  'react-native-nitro-image/src/index.ts',
);

const renderPreview = async () => {
  const {Preview} = createCamera();
  const shared = {ref: createRef(), onReady: jest.fn(), onError: jest.fn()};
  const {rerender} = render(<Preview {...shared} active />);
  const change = async props => {
    rerender(<Preview {...shared} active {...props} />);
    await act(settle);
  };
  await change();
  return {...shared, change};
};

/** An image of one blue pixel value in iOS' byte order. */
const imageOf = (width, height) => ({
  width,
  height,
  dispose: jest.fn(),
  resize: jest.fn(imageOf),
  toRawPixelData: () => ({
    buffer: new Uint32Array(width * height).fill(0xff0000ff).buffer,
    pixelFormat: 'BGRA',
  }),
});

beforeEach(() => {
  jest.clearAllMocks();
  factory.cameraPermissionStatus = 'authorized';
});

test('the doubles have the shapes of their libraries', () => {
  Object.entries(natives).forEach(([name, double]) =>
    expectShape(double, name),
  );
  const {dispose, ...image} = imageOf(1, 1);
  expectShape(image, 'Image');
  const threads = declarationsOf('react-native-worklets/src/index.ts');
  threads.expectExports(worklets);
  threads.expectShape(worklets.createSynchronizable(), 'Synchronizable');
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'unasked'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('the permission %s is %s', async (status, permission) => {
  expectShape(status, 'PermissionStatus');
  factory.cameraPermissionStatus = status;
  expect(await createCamera().permission()).toBe(permission);
});

test('asks for permission', async () => {
  factory.requestCameraPermission.mockResolvedValueOnce(true);
  expect(await createCamera().requestPermission()).toBe('granted');
  factory.requestCameraPermission.mockResolvedValueOnce(false);
  expect(await createCamera().requestPermission()).toBe('denied');
});

test('frames and photos have the preview’s orientation and shape', async () => {
  await renderPreview();
  const [frames] = factory.createFrameOutput.mock.lastCall;
  const [photos] = factory.createPhotoOutput.mock.lastCall;
  expectShape(frames, 'FrameOutputOptions');
  expectShape(photos, 'PhotoOutputOptions');
  expect(frames.enablePhysicalBufferRotation).toBe(true);
  expect(factory.createOrientationManager.mock.calls).toEqual([['interface']]);
  for (const {targetResolution} of [frames, photos]) {
    expect(targetResolution.width / targetResolution.height).toBe(3 / 4);
  }
});

test('is ready at each start, with torch and zoom set again', async () => {
  const {onReady, change} = await renderPreview();
  expect(onReady.mock.calls).toEqual([
    [{hasTorch: true, maxZoom: 8, canFocus: true}],
  ]);
  await change({active: false, torch: true, zoom: 2});
  expect(controller.setZoom).toHaveBeenLastCalledWith(1);
  await change({torch: true, zoom: 2});
  expect(onReady).toHaveBeenCalledTimes(2);
  expect(controller.setZoom).toHaveBeenLastCalledWith(2);
  expect(controller.setTorchMode).toHaveBeenLastCalledWith('on');
  expect(session.configure).toHaveBeenCalledTimes(1);
});

test('a zoom or focus that is overtaken is no failure', async () => {
  const {ref, onError, change} = await renderPreview();
  controller.setZoom.mockRejectedValueOnce(new Error('Cancelled'));
  controller.focusTo.mockRejectedValueOnce(new Error('Cancelled'));
  await change({zoom: 3});
  await ref.current.focus({x: 10, y: 20});
  expect(controller.focusTo).toHaveBeenCalledWith({x: 10, y: 20}, {});
  expect(onError).not.toHaveBeenCalled();
});

test('copies only the frame that is asked for, and frees every one', async () => {
  const {ref} = await renderPreview();
  const frame = {dispose: jest.fn()};
  const whole = imageOf(1080, 1440);
  converter.convertFrameToImage.mockReturnValue(whole);
  sendFrame(frame);
  const next = ref.current.nextFrame();
  sendFrame(frame);
  sendFrame(frame);

  const {width, height, data} = await next;
  expect([width, height, data.length]).toEqual([960, 1280, 960 * 1280 * 4]);
  expect([...data.subarray(-4)]).toEqual([0, 0, 255, 255]);
  expect(converter.convertFrameToImage).toHaveBeenCalledTimes(1);
  expect(frame.dispose).toHaveBeenCalledTimes(3);
  expect(whole.dispose).toHaveBeenCalled();
  expect(whole.resize.mock.results[0].value.dispose).toHaveBeenCalled();
});

describe('the shutter still works', () => {
  const expectPhoto = async ref => {
    expect(await ref.current.takePhoto()).toBe('file:///cache/shot.jpg');
    const [settings] =
      natives.CameraPhotoOutput.capturePhotoToFile.mock.lastCall;
    expectShape(settings, 'CapturePhotoSettings');
  };

  test('when a frame cannot be converted', async () => {
    const {ref} = await renderPreview();
    converter.convertFrameToImage.mockImplementation(() => {
      throw new Error('Unsupported format');
    });
    const frame = {dispose: jest.fn()};
    const next = ref.current.nextFrame();
    sendFrame(frame);
    await expect(next).rejects.toMatchObject({code: 'noLiveFrames'});
    expect(frame.dispose).toHaveBeenCalled();
    await expectPhoto(ref);
  });

  test('when the camera cannot give frames beside photos', async () => {
    session.configure.mockRejectedValueOnce(new Error('No combination'));
    const {ref, onReady, onError} = await renderPreview();
    expect(onReady).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();
    await expect(ref.current.nextFrame()).rejects.toMatchObject({
      code: 'noLiveFrames',
    });
    await expectPhoto(ref);
  });
});

test('says when there is no camera', async () => {
  natives.CameraDeviceFactory.getDefaultCamera.mockReturnValueOnce(undefined);
  const {onError} = await renderPreview();
  expect(onError.mock.calls).toEqual([['noCamera']]);
});

test.each([
  ['authorized', 'failed'],
  ['denied', 'denied'],
])('an error while the permission is %s is %s', async (status, reason) => {
  const {onError} = await renderPreview();
  factory.cameraPermissionStatus = status;
  sendError(new Error('Closed'));
  expect(onError.mock.calls).toEqual([[reason]]);
});
