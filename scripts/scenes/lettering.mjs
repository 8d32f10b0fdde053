// Text as SVG outlines, so that a drawing needs no font of the system's.
import {openSync} from 'fontkit';
import {fromRoot} from '../lib/files.mjs';
import {typeset} from '../lib/typeset.mjs';

const FILES = {
  thai: '@expo-google-fonts/mitr/400Regular/Mitr_400Regular.ttf',
  bold: '@expo-google-fonts/pridi/Pridi_600SemiBold.ttf',
  mincho:
    '@expo-google-fonts/sawarabi-mincho/400Regular/SawarabiMincho_400Regular.ttf',
  mono: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  monoBold: 'dejavu-fonts-ttf/ttf/DejaVuSansMono-Bold.ttf',
  sans: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
};
const ANCHORS = {start: 0, middle: 0.5, end: 1};

const opened = {};
const open = name =>
  (opened[name] ??= openSync(fromRoot('node_modules', FILES[name])));

const fontFor = (text, wanted) => {
  const name = [wanted, 'sans', 'thai', 'mincho'].find(candidate =>
    [...text].every(char =>
      open(candidate).hasGlyphForCodePoint(char.codePointAt(0)),
    ),
  );
  if (!name) {
    throw new Error(`No font has every character of "${text}".`);
  }
  return open(name);
};

/** One line with its baseline at `y`, shrunk if it would be wider than `within`. */
export const lettering = (
  text,
  {
    x,
    y,
    size,
    font = 'sans',
    anchor = 'start',
    fill = '#221d1a',
    weight = 0,
    within = Infinity,
  },
) => {
  const {svg, width} = typeset([{text, font: fontFor(text, font)}]);
  const scale = Math.min(size, within / width);
  const left = x - ANCHORS[anchor] * width * scale;
  // The outlines are a hundred units to the em.
  return `<g transform="translate(${left} ${y}) scale(${scale})" fill="${fill}"
    stroke="${fill}" stroke-width="${(100 * weight) / scale}">${svg}</g>`;
};
