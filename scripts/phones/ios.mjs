import assert from 'node:assert/strict';
import path from 'node:path';
import {
  INFO_PLIST,
  XCODE_PROJECT,
  unquoted,
  xcodeObjects,
  xcodeTarget,
} from './projects.mjs';
import {
  assertHolds,
  assertNone,
  assertSame,
  elements,
  exists,
  filesIn,
  matches,
  propertyList,
  text,
  xml,
} from './read.mjs';

const TARGETS = ['PriceScanner', 'RateWidgets'];
const CATALOG = 'ios/PriceScanner/Images.xcassets';

const phaseOf = (target, isa) =>
  xcodeTarget(target).phases.find(phase => phase.isa === isa);

export default {
  'iOS: the Xcode project parses, and names only objects and files that exist'() {
    const objects = xcodeObjects();
    const scheme = xml(
      `${XCODE_PROJECT}/xcshareddata/xcschemes/PriceScanner.xcscheme`,
    );
    assertNone(
      [
        ...matches(JSON.stringify(objects), /\b([0-9A-F]{24})\b/g),
        ...elements(scheme, 'BuildableReference').map(reference =>
          reference.getAttribute('BlueprintIdentifier'),
        ),
      ].filter(id => !objects[id]),
      'Unknown ids',
    );

    const referenced = Object.values(objects)
      .filter(({isa}) => isa === 'PBXFileReference')
      .filter(({sourceTree}) => unquoted(sourceTree) === '<group>')
      .map(file => unquoted(file.path))
      // CocoaPods writes these.
      .filter(file => !file.startsWith('Target Support Files/'));
    const inSettings = TARGETS.flatMap(
      name => xcodeTarget(name).settings,
    ).flatMap(each => [each.INFOPLIST_FILE, each.CODE_SIGN_ENTITLEMENTS]);
    const files = [...referenced, ...inSettings].map(file => `ios/${file}`);
    assertNone(
      files.filter(file => !exists(file)),
      'Missing files',
    );
    files
      .filter(file => /\.(plist|entitlements|xcprivacy)$/.test(file))
      .forEach(propertyList);
  },

  'iOS: each target compiles its own sources, and the app embeds the widgets'() {
    for (const name of TARGETS) {
      assertSame(
        phaseOf(name, 'PBXSourcesBuildPhase').paths.map(file => `ios/${file}`),
        filesIn(`ios/${name}`, /\.(swift|m)$/),
      );
    }
    const {phases, dependencies} = xcodeTarget('PriceScanner');
    assert.deepEqual(dependencies, ['RateWidgets']);
    const embedding = phases.findIndex(({paths}) =>
      paths.includes('RateWidgets.appex'),
    );
    const bundling = phases.findIndex(({name}) => /Bundle React/.test(name));
    assert(
      embedding >= 0 && embedding < bundling,
      'Xcode reports a cycle unless the widgets are embedded before the scripts run.',
    );
    assert.deepEqual(propertyList('ios/RateWidgets/Info.plist').NSExtension, {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  },

  'iOS: the scene, the launch screen and the icon exist'() {
    const {UIApplicationSceneManifest: scenes, UILaunchScreen: launch} =
      propertyList(INFO_PLIST);
    const [{UISceneDelegateClassName: delegate}] =
      scenes.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const name = delegate.replace('$(PRODUCT_MODULE_NAME).', '');
    assertHolds(`ios/PriceScanner/${name}.swift`, `class ${name}:`);

    const images = filesIn(CATALOG, /Contents\.json$/).flatMap(file =>
      (JSON.parse(text(file)).images ?? []).map(({filename}) =>
        path.join(file, '..', filename),
      ),
    );
    assertNone(
      [
        ...images,
        `${CATALOG}/AppIcon.appiconset`,
        `${CATALOG}/${launch.UIImageName}.imageset`,
        `${CATALOG}/${launch.UIColorName}.colorset`,
      ].filter(file => !exists(file)),
      'Missing assets',
    );
  },
};
