import {declarationsOf} from '../libraryShape';
import * as phoneFiles from '../phoneFiles';

const {expectExports, expectShape} = declarationsOf(
  'react-native-vision-camera/src/index.ts',
);

test('accepts what the library declares', () => {
  expectExports({Camera: null, useFrameOutput: null});
  expectShape(
    {pixelFormat: 'yuv', targetResolution: {width: 1, height: 2}},
    'UseFrameOutputProps',
  );
});

test('refuses an export of an older version', () => {
  expect(() => expectExports({useFrameProcessor: null})).toThrow(
    'useFrameProcessor',
  );
});

test.each([
  [{torch: 'on'}, 'has no torch'],
  [{torchMode: 'auto'}, 'torchMode cannot be auto'],
  [{isActive: 1}, 'isActive cannot be 1'],
])('refuses the props %j', (props, fault) => {
  expect(() => expectShape(props, 'CameraViewProps')).toThrow(fault);
});

test('the file system double has only what react-native-fs exports', () => {
  declarationsOf('@dr.pogodin/react-native-fs/src/index.ts').expectExports(
    phoneFiles,
  );
});
