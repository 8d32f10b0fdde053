import path from 'node:path';
import {ANDROID_MAIN, APP_GRADLE, APP_ID, MANIFEST} from './projects.mjs';
import {
  assertHolds,
  assertNone,
  elements,
  exists,
  filesIn,
  matches,
  nameOf,
  nativeLibraries,
  text,
  xml,
} from './read.mjs';

const RES = `${ANDROID_MAIN}/res`;

/** As "type/name", from both the files of a res folder and the entries of its values. */
const resourcesIn = folder =>
  filesIn(folder, /\.xml$/).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? elements(xml(file), '*').map(
          entry => `${entry.tagName}/${entry.getAttribute('name')}`,
        )
      : `${type}/${path.basename(file, '.xml')}`;
  });

const kotlinFiles = () => filesIn(`${ANDROID_MAIN}/java`, /\.kt$/);

const kotlinClasses = () =>
  kotlinFiles().flatMap(file => {
    const [, inPackage] = text(file).match(/^package (.+)/);
    return matches(text(file), /^class (\w+)/gm).map(
      name => `${inPackage}.${name}`,
    );
  });

export default {
  'Android: the XML parses, and every resource that is named exists'() {
    const files = filesIn(ANDROID_MAIN, /\.xml$/);
    files.forEach(xml);
    const known = nativeLibraries('android')
      .map(library => `${library}/android/src/main/res`)
      .concat(RES)
      .filter(exists)
      .flatMap(resourcesIn);
    const named = [
      ...files.flatMap(file => matches(text(file), /[">]@(\w+\/\w+)/g)),
      ...kotlinFiles()
        .flatMap(file => matches(text(file), /\bR\.(\w+\.\w+)/g))
        .map(name => name.replace('.', '/')),
      ...matches(
        text('src/services/notifier/index.js'),
        /smallIcon: '(\w+)'/g,
      ).map(name => `drawable/${name}`),
    ];
    // AppCompat's own start with abc_.
    assertNone(
      named.filter(name => !known.includes(name) && !name.includes('/abc_')),
      'Missing resources',
    );
  },

  'Android: the classes and files that the project names exist'() {
    assertHolds(APP_GRADLE, `namespace = "${APP_ID}"`);
    const classes = kotlinClasses();
    assertNone(
      elements(xml(MANIFEST), '*')
        .map(nameOf)
        .filter(name => name?.startsWith('.'))
        .filter(name => !classes.includes(APP_ID + name)),
      'Missing classes',
    );

    const sources = nativeLibraries('android')
      .map(library => `${library}/android`)
      .concat('node_modules/react-native/ReactAndroid/src/main/java')
      .flatMap(folder => filesIn(folder, /\.(kt|java)$/));
    // The build generates two of them.
    const imported = kotlinFiles()
      .flatMap(file =>
        matches(text(file), /^import (com\.[a-z.]+\.[A-Z]\w+)/gm),
      )
      .filter(name => !/(PackageList|ApplicationEntryPoint)$/.test(name));
    assertNone(
      imported.filter(name => {
        const end = `/${name.replaceAll('.', '/')}.`;
        return !sources.some(file => file.includes(end));
      }),
      'Imports that no library has',
    );

    assertNone(
      ['android/settings.gradle', 'android/build.gradle', APP_GRADLE]
        .flatMap(file => matches(text(file), /["']\.\.\/([^"']+)["']/g))
        .concat('android/gradle/wrapper/gradle-wrapper.jar')
        .filter(file => !exists(file)),
      'Missing files',
    );
  },
};
