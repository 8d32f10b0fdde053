// Where the native projects keep things.
import xcode from 'xcode';
import {fromRoot} from '../lib/files.mjs';

export const APP_ID = 'app.pricescanner';

export const ANDROID_MAIN = 'android/app/src/main';
export const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
export const APP_GRADLE = 'android/app/build.gradle';

export const INFO_PLIST = 'ios/PriceScanner/Info.plist';
export const XCODE_PROJECT = 'ios/PriceScanner.xcodeproj';

export const unquoted = value => String(value).replace(/^"|"$/g, '');

/** Every object of the Xcode project, by its id. */
export const xcodeObjects = () => {
  const {objects} = xcode
    .project(fromRoot(XCODE_PROJECT, 'project.pbxproj'))
    .parseSync().hash.project;
  return Object.fromEntries(
    Object.values(objects)
      .flatMap(Object.entries)
      .filter(([id]) => !id.endsWith('_comment')),
  );
};

/** A target's build phases with the paths of their files, its settings and its dependencies. */
export const xcodeTarget = name => {
  const objects = xcodeObjects();
  const resolve = list => list.map(({value}) => objects[value]);
  const target = Object.values(objects).find(
    object => object.isa === 'PBXNativeTarget' && object.name === name,
  );
  const {buildConfigurations} = objects[target.buildConfigurationList];
  return {
    phases: resolve(target.buildPhases).map(phase => ({
      ...phase,
      paths: resolve(phase.files).map(({fileRef}) =>
        unquoted(objects[fileRef].path),
      ),
    })),
    settings: resolve(buildConfigurations).map(each => each.buildSettings),
    dependencies: resolve(target.dependencies).map(
      dependency => objects[dependency.target].name,
    ),
  };
};
