import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {strFromU8, unzipSync} from 'fflate';
import {fromRoot} from '../lib/files.mjs';
import {ANDROID_MAIN, INFO_PLIST, MANIFEST, xcodeTarget} from './projects.mjs';
import {
  assertHolds,
  assertNone,
  assertSame,
  elements,
  filesIn,
  nameOf,
  nativeLibraries,
  parseXml,
  propertyList,
  text,
  xml,
} from './read.mjs';

// docs/phones.md gives the use of each.
const PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'WAKE_LOCK',
];

// Gradle downloads these two, so their manifests are not here to read.
const FROM_MAVEN = {
  tsbackgroundfetch: [
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'WAKE_LOCK',
  ],
  workManager: [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
};

const REPORTING =
  /firebase|play-services|mlkit|crashlytics|sentry|appcenter|datatransport|analytics/i;

// The calls for which Apple wants a reason, by category.
const REASONED_CALLS = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /NSFileSystem(Free)?Size|volumeAvailableCapacity|\bstatv?fs\(/,
  FileTimestamp: /NSFile(Creation|Modification)Date|\b[fl]?stat\(/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
};

const PRIVACY_MANIFEST = 'PriceScanner/PrivacyInfo.xcprivacy';

const androidFiles = pattern =>
  nativeLibraries('android')
    .flatMap(library => filesIn(`${library}/android`, pattern))
    .filter(file => !/\/(build|test|androidTest)\//.test(file));

const libraryManifests = () => [
  ...androidFiles(/AndroidManifest\w*\.xml$/).map(xml),
  ...androidFiles(/\.aar$/).map(archive =>
    parseXml(
      strFromU8(
        unzipSync(readFileSync(fromRoot(archive)))['AndroidManifest.xml'],
      ),
    ),
  ),
];

const iosFiles = pattern =>
  nativeLibraries('ios').flatMap(library => filesIn(library, pattern));

export default {
  'Android: the merged permissions are those in use'() {
    const asked = [xml(MANIFEST), ...libraryManifests()].flatMap(manifest =>
      elements(manifest, 'uses-permission'),
    );
    const shortName = entry => nameOf(entry).replace('android.permission.', '');
    const removed = asked
      .filter(entry => entry.getAttribute('tools:node') === 'remove')
      .map(shortName);
    assertSame(
      [...asked.map(shortName), ...Object.values(FROM_MAVEN).flat()].filter(
        name => !removed.includes(name),
      ),
      PERMISSIONS,
    );
  },

  'Android: backups leave out thumbnails and packs'() {
    for (const [rules, section] of [
      ['backup_rules', 'full-backup-content'],
      ['data_extraction_rules', 'cloud-backup'],
    ]) {
      assertHolds(MANIFEST, `"@xml/${rules}"`);
      const [cloud] = elements(
        xml(`${ANDROID_MAIN}/res/xml/${rules}.xml`),
        section,
      );
      assertSame(
        elements(cloud, 'exclude')
          .filter(rule => rule.getAttribute('domain') === 'file')
          .map(rule => rule.getAttribute('path')),
        ['thumbnails', 'packs'],
      );
    }
    assertHolds('src/services/photos/index.js', 'DirectoryPath}/thumbnails`');
    assertHolds(
      'src/services/translator/packFiles.js',
      'DirectoryPath}/packs/',
    );
  },

  'iOS: only the camera and the picked photo are explained'() {
    assertSame(
      Object.entries(propertyList(INFO_PLIST))
        .filter(([key]) => key.endsWith('UsageDescription'))
        .map(([key, reason]) => reason && key),
      ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
    );
  },

  'iOS: the privacy manifest covers the code, and nothing collects or tracks'() {
    assert(
      xcodeTarget('PriceScanner').phases.some(({paths}) =>
        paths.includes(PRIVACY_MANIFEST),
      ),
      'The app does not bundle its privacy manifest.',
    );
    const manifests = [
      `ios/${PRIVACY_MANIFEST}`,
      ...iosFiles(/\.xcprivacy$/),
      ...filesIn('node_modules/react-native/React', /\.xcprivacy$/),
      ...filesIn('node_modules/react-native/ReactCommon', /\.xcprivacy$/),
    ];
    assertNone(
      manifests.filter(file => {
        const said = propertyList(file);
        return (
          said.NSPrivacyTracking || said.NSPrivacyCollectedDataTypes?.length
        );
      }),
      'These collect data or track',
    );

    const [own, ...others] = manifests.map(file =>
      propertyList(file).NSPrivacyAccessedAPITypes.map(entry =>
        entry.NSPrivacyAccessedAPIType.replace(/.*Category/, ''),
      ),
    );
    const code = iosFiles(/\.(m|mm|swift|cpp)$/)
      .concat(filesIn('ios/PriceScanner', /\.(m|swift)$/))
      .filter(file => !file.includes('/android/'))
      .map(text);
    const called = Object.keys(REASONED_CALLS).filter(category =>
      code.some(source => REASONED_CALLS[category].test(source)),
    );
    assertSame(own, [...others.flat(), ...called]);
  },

  'Both: no library depends on a reporting service'() {
    assertNone(
      [...androidFiles(/\.gradle(\.kts)?$/), ...iosFiles(/\.podspec$/)].filter(
        file => REPORTING.test(text(file).replace(/^\s*(\/\/|#).*/gm, '')),
      ),
      'These name one',
    );
  },
};
