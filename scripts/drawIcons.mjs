// Draws the app's icon and launch colours for Android, iOS and the browser, from the theme.
// Run it after changing the mark or the theme, and commit what it writes.
import sharp from 'sharp';
import {dark, light} from '../src/theme/colors.js';
import {writeProjectFile} from './lib/files.mjs';

// A price tag in a viewfinder, on the 108-unit canvas of Android's adaptive icons.
const CANVAS = 108;
const STROKE = 4;
const CORNERS =
  'M32,43v-5a6,6 0,0 1,6 -6h5M65,32h5a6,6 0,0 1,6 6v5M76,65v5a6,6 0,0 1,-6 6h-5M43,76h-5a6,6 0,0 1,-6 -6v-5';
const TAG =
  'M43.5,41h9.3a3,3 0,0 1,2.1 0.9l11.2,11.2a3,3 0,0 1,0 4.2l-8.8,8.8a3,3 0,0 1,-4.2 0l-11.2,-11.2a3,3 0,0 1,-0.9 -2.1v-9.3a2.5,2.5 0,0 1,2.5 -2.5zM47.5,45a2.5,2.5 0,1 0,0 5a2.5,2.5 0,1 0,0 -5z';

const RES = 'android/app/src/main/res';
const CATALOG = 'ios/PriceScanner/Images.xcassets';

const svg =
  radius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${light.accent}"/>
  <path d="${CORNERS}" fill="none" stroke="#fff" stroke-width="${STROKE}" stroke-linecap="round"/>
  <path d="${TAG}" fill="#fff" fill-rule="evenodd"/>
</svg>
`;

/** The middle `side` units of the canvas, in white. */
const vector = (
  dp,
  side,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:translateX="${(side - CANVAS) / 2}" android:translateY="${(side - CANVAS) / 2}">
        <path android:pathData="${CORNERS}" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="${STROKE}" />
        <path android:pathData="${TAG}" android:fillColor="#FFFFFF" android:fillType="evenOdd" />
    </group>
</vector>
`;

const androidColors = ({accent, ground}) => `<resources>
    <color name="accent">${accent}</color>
    <color name="ground">${ground}</color>
    <color name="icon_ground">${light.accent}</color>
</resources>
`;

const iosColor = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(part => `0x${part}`);
  return {
    idiom: 'universal',
    color: {'color-space': 'srgb', components: {red, green, blue, alpha: '1'}},
  };
};

const writeAsset = (folder, content) =>
  writeProjectFile(
    `${CATALOG}/${folder}/Contents.json`,
    `${JSON.stringify({...content, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );

const writeImage = async (folder, picture, properties) => {
  const filename = 'icon.png';
  const png = await picture.png().toBuffer();
  writeProjectFile(`${CATALOG}/${folder}/${filename}`, png);
  writeAsset(folder, {images: [{filename, idiom: 'universal', ...properties}]});
};

const raster = (radius, side) => sharp(Buffer.from(svg(radius))).resize(side);

writeProjectFile('web/icon.svg', svg(16));

writeProjectFile(
  `${RES}/drawable/ic_launcher_foreground.xml`,
  vector(CANVAS, CANVAS),
);
writeProjectFile(`${RES}/drawable/ic_notification.xml`, vector(24, 52));
writeProjectFile(`${RES}/values/colors.xml`, androidColors(light));
writeProjectFile(`${RES}/values-night/colors.xml`, androidColors(dark));

writeAsset('.', {});
// The App Store refuses an icon with an alpha channel.
await writeImage('AppIcon.appiconset', raster(0, 1024).removeAlpha(), {
  platform: 'ios',
  size: '1024x1024',
});
await writeImage('LaunchIcon.imageset', raster(16, 288), {scale: '3x'});
writeAsset('Ground.colorset', {
  colors: [
    iosColor(light.ground),
    {
      ...iosColor(dark.ground),
      appearances: [{appearance: 'luminosity', value: 'dark'}],
    },
  ],
});
