import assert from 'node:assert/strict';
import path from 'node:path';
import {openSync} from 'fontkit';
import packs from '../../src/engine/translation/generated/manifest.js';
import {packageData} from '../lib/files.mjs';
import {APP_GRADLE, INFO_PLIST, xcodeTarget} from './projects.mjs';
import {
  OUTPUT,
  assertHolds,
  assertNone,
  assertSame,
  exists,
  filesIn,
  matches,
  node,
  propertyList,
  text,
} from './read.mjs';

const SCRIPT = 'scripts/copyPhoneAssets.mjs';
const ICONS = 'node_modules/@react-native-vector-icons/material-design-icons';

export default {
  'Both: each build copies the assets, and a release asks for release models'() {
    assertHolds(APP_GRADLE, SCRIPT);
    assertHolds(APP_GRADLE, '== "release" ? ["--release"]');
    assertHolds(APP_GRADLE, 'assets.addGeneratedSourceDirectory(copy');
    const phase = xcodeTarget('PriceScanner').phases.find(({shellScript}) =>
      shellScript?.includes(SCRIPT),
    );
    assert.match(phase?.shellScript ?? '', /--release/);
  },

  async 'Both: the assets hold the models, the packs and the fonts that the app uses'() {
    const folder = `${OUTPUT}/assets`;
    await node(SCRIPT, folder);
    const {files: models} = JSON.parse(text(`${folder}/models/manifest.json`));
    const bundledPacks = packageData('./app.json').packsUrl ? {} : packs;
    const faces = matches(text('src/theme/index.js'), /font\('(\w+)'/g);
    const fonts = faces.map(face => `fonts/Poppins-${face}.ttf`);
    assertNone(
      [
        ...models.map(file => `models/${file}`),
        ...Object.values(bundledPacks).map(({file}) => `packs/${file}`),
        ...fonts,
      ].filter(file => !exists(`${folder}/${file}`)),
      'Not copied',
    );

    // The icon font's own library bundles it, at the top of the app on iOS.
    const iconFonts = filesIn(`${ICONS}/fonts`, /\.ttf$/);
    assertSame(propertyList(INFO_PLIST).UIAppFonts, [
      ...fonts,
      ...iconFonts.map(file => path.basename(file)),
    ]);
    // Android finds a font by its file's name, and iOS by its PostScript name.
    for (const file of fonts) {
      const {postscriptName} = openSync(`${folder}/${file}`);
      assert.equal(postscriptName, path.basename(file, '.ttf'));
    }
  },
};
