// Names that JavaScript, Android and iOS must each spell for themselves.
import assert from 'node:assert/strict';
import {widgets} from '../../src/localization/en/widgets.js';
import {
  ANDROID_WIDGETS,
  APP_GROUP,
  LINK_PREFIX,
  SNAPSHOT_FILE,
  WATCHLIST_PATH,
} from '../../src/services/widgets/places.js';
import {packageData} from '../lib/files.mjs';
import {
  ANDROID_MAIN,
  APP_GRADLE,
  APP_ID,
  INFO_PLIST,
  MANIFEST,
  xcodeTarget,
} from './projects.mjs';
import {
  assertHolds,
  assertSame,
  elements,
  nameOf,
  propertyList,
  xml,
} from './read.mjs';

const SWIFT_SNAPSHOT = 'ios/RateWidgets/Snapshot.swift';

export default {
  'Both: the name, the id and the version agree'() {
    const {name, displayName} = packageData('./app.json');
    const {version} = packageData('./package.json');
    assertHolds(
      `${ANDROID_MAIN}/java/app/pricescanner/MainActivity.kt`,
      `getMainComponentName(): String = "${name}"`,
    );
    assertHolds(
      `${ANDROID_MAIN}/res/values/strings.xml`,
      `"app_name">${displayName}<`,
    );
    assertHolds(APP_GRADLE, `applicationId "${APP_ID}"`);
    assertHolds(APP_GRADLE, `versionName "${version}"`);

    assertHolds(
      'ios/PriceScanner/AppDelegate.swift',
      `withModuleName: "${name}"`,
    );
    assert.equal(propertyList(INFO_PLIST).CFBundleDisplayName, displayName);
    assertHolds('ios/Project.xcconfig', `MARKETING_VERSION = ${version}\n`);
    const idsOf = target =>
      xcodeTarget(target).settings.map(each => each.PRODUCT_BUNDLE_IDENTIFIER);
    assertSame(idsOf('PriceScanner'), [APP_ID]);
    assertSame(idsOf('RateWidgets'), [`${APP_ID}.widgets`]);
  },

  'Both: the link scheme agrees'() {
    const scheme = LINK_PREFIX.replace('://', '');
    assertSame(
      elements(xml(MANIFEST), 'data').map(data =>
        data.getAttribute('android:scheme'),
      ),
      [scheme],
    );
    assertHolds(MANIFEST, 'android:launchMode="singleTask"');
    assertSame(
      propertyList(INFO_PLIST).CFBundleURLTypes.flatMap(
        type => type.CFBundleURLSchemes,
      ),
      [scheme],
    );
    assertHolds(
      'ios/RateWidgets/RateWidgets.swift',
      `"${LINK_PREFIX}${WATCHLIST_PATH}"`,
    );
  },

  'Both: the widgets’ names, App Group and snapshot agree'() {
    assertSame(
      elements(xml(MANIFEST), 'receiver').map(nameOf),
      Object.keys(ANDROID_WIDGETS).map(name => `.widgets.${name}`),
    );
    for (const target of ['PriceScanner', 'RateWidgets']) {
      for (const {CODE_SIGN_ENTITLEMENTS} of xcodeTarget(target).settings) {
        assert.deepEqual(propertyList(`ios/${CODE_SIGN_ENTITLEMENTS}`), {
          'com.apple.security.application-groups': [APP_GROUP],
        });
      }
    }
    for (const part of [APP_GROUP, SNAPSHOT_FILE, widgets.empty]) {
      assertHolds(SWIFT_SNAPSHOT, `"${part}"`);
    }
  },

  'Both: background checks are declared'() {
    const info = propertyList(INFO_PLIST);
    assert.deepEqual(info.UIBackgroundModes, ['fetch']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.transistorsoft.fetch',
    ]);
    for (const option of [
      'stopOnTerminate: false',
      'startOnBoot: true',
      'enableHeadless: true',
    ]) {
      assertHolds('src/services/background/index.js', option);
    }
  },
};
