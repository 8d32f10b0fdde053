import assert from 'node:assert/strict';
import {packageData} from '../lib/files.mjs';
import {APP_ID} from './projects.mjs';
import {
  OUTPUT,
  assertHolds,
  assertNone,
  autolinking,
  exists,
  filesIn,
  nativeLibraries,
  node,
  text,
} from './read.mjs';

// ONNX Runtime sends telemetry from this minor version on.
const FIRST_WITH_TELEMETRY = 29;
const RUNTIME = 'node_modules/onnxruntime-react-native';

const packageOf = folder => JSON.parse(text(`${folder}/package.json`));

export default {
  'Both: autolinking finds the app and every native dependency'() {
    const {project} = autolinking;
    assert.equal(project.android.packageName, APP_ID);
    assert(project.ios, 'Autolinking finds no iOS project.');
    const installed = Object.keys(packageData('./package.json').dependencies)
      .map(name => `node_modules/${name}`)
      .filter(folder => folder !== 'node_modules/react-native');
    const isNative = {
      android: folder =>
        ['gradle', 'gradle.kts'].some(ending =>
          exists(`${folder}/android/build.${ending}`),
        ),
      ios: folder => exists(`${folder}/ios`) || exists(`${folder}/apple`),
    };
    for (const platform of ['android', 'ios']) {
      const linked = nativeLibraries(platform);
      assertNone(
        installed
          .filter(isNative[platform])
          .filter(folder => !linked.includes(folder)),
        `Not linked on ${platform}`,
      );
    }
  },

  async 'Both: codegen writes the interface of every library that has one'() {
    const output = `${OUTPUT}/codegen`;
    await node(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', 'all', '--outputPath', output],
    );
    for (const [platform, folder] of [
      ['android', `${output}/android`],
      ['ios', `${output}/build`],
    ]) {
      const written = filesIn(folder, /\.h$/).join();
      assertNone(
        nativeLibraries(platform)
          .flatMap(library => packageOf(library).codegenConfig ?? [])
          .filter(({includesGeneratedCode}) => !includesGeneratedCode)
          .map(({name}) => name)
          .filter(name => !written.includes(`/${name}`)),
        `Nothing written on ${platform} for`,
      );
    }
  },

  'Both: the native ONNX Runtime is pinned to a version without telemetry'() {
    const {version} = packageOf(RUNTIME);
    const [major, minor] = version.split('.').map(Number);
    assert(
      major === 1 && minor < FIRST_WITH_TELEMETRY,
      `ONNX Runtime ${version} sends telemetry.`,
    );
    const gradle = `${RUNTIME}/android/build.gradle`;
    assertHolds(gradle, `onnxruntime-android:${version}@aar`);
    assertHolds(gradle, '-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON');
    assert(
      !text(gradle).includes('VersionNumber'),
      'Gradle 9 has no VersionNumber.',
    );
    assertHolds(
      `${RUNTIME}/onnxruntime-react-native.podspec`,
      `"onnxruntime-c", "${version}"`,
    );
  },
};
