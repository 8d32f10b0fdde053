// The demo's scenes, as SVG. The shops are made up.
import {lettering} from './lettering.mjs';
import {seededRandom} from './random.mjs';
import {WIDTH, litScene, repeat, sheet, wood, wovenCloth} from './surfaces.mjs';

const MIDDLE = WIDTH / 2;
const RED = '#b3261e';

const centred = (text, y, size, more) =>
  lettering(text, {x: MIDDLE, y, size, anchor: 'middle', ...more});

const barcode = (y, height) => {
  const random = seededRandom(885);
  return repeat(
    34,
    i =>
      `<rect x="${MIDDLE - 153 + 9 * i}" y="${y}" width="${2 + 2 * Math.floor(3 * random())}" height="${height}" fill="#2b2622"/>`,
  );
};

const tag = (price = '฿380') =>
  litScene(
    wovenCloth() +
      sheet(
        {
          d: 'M320 400H580L700 520V1160q0 20-20 20H220q-20 0-20-20V520z',
          fill: '#f8f0de',
          degrees: -3,
        },
        `<circle cx="450" cy="470" r="34" fill="#c9a469"/><circle cx="450" cy="470" r="17" fill="#12454c"/>
        <path d="M450 466C420 330 520 200 470-60M450 466C490 340 440 190 500-60" fill="none"
          stroke="#dcc69a" stroke-width="8" stroke-linecap="round"/>
        ${centred('ผ้าพันคอไหม', 610, 58, {fill: '#7c2338'})}
        ${centred('Silk scarf', 672, 38, {font: 'thai', fill: '#5d5249'})}
        <path d="M260 712H640" stroke="#c9a469" stroke-width="3"/>
        ${centred(price, 925, 170, {font: 'bold', within: 420})}
        ${barcode(1050, 76)}`,
      ),
  );

const DISHES = [
  ['醤油ラーメン', '850円'],
  ['天ぷらうどん', '980円'],
  ['焼き鳥', '480円'],
  ['餃子', '450円'],
  ['枝豆', '380円'],
  ['刺身', '1,200円'],
  ['生ビール', '600円'],
];

const menu = () => {
  const brush = {font: 'mincho', size: 46, weight: 1};
  const row = i => {
    const y = 610 + 98 * i;
    return (
      lettering(DISHES[i][0], {...brush, x: 175, y}) +
      lettering(DISHES[i][1], {...brush, x: 725, y, anchor: 'end'}) +
      `<path d="M175 ${y + 24}H725" stroke="#d9cbaa" stroke-width="2"/>`
    );
  };
  return litScene(
    wood('#6a4226', '#2a160a') +
      sheet(
        {d: 'M125 325H775V1290H125z', fill: '#f6eedb', degrees: 1},
        `<path d="M145 345H755V1270H145z" fill="none" stroke="${RED}" stroke-width="3"/>
        ${centred('お品書き', 465, 72, {font: 'mincho', weight: 2})}
        <path d="M390 502H510" stroke="${RED}" stroke-width="5"/>
        ${repeat(DISHES.length, row)}`,
      ),
  );
};

const BILL = [
  ['Fondue au fromage', '28.50'],
  ['Salade verte', '9.00'],
  ['Eau minérale 5 dl', '5.80'],
  ['Tarte aux pommes', '7.50'],
];

const receipt = () => {
  const print = {font: 'mono', size: 32, fill: '#2c2b30'};
  const row = ([name, price], y, more) =>
    lettering(name, {...print, ...more, x: 200, y}) +
    lettering(price, {...print, ...more, x: 700, y, anchor: 'end'});
  const rule = y =>
    `<path d="M200 ${y}H700" stroke="#55545a" stroke-width="2" stroke-dasharray="10 8"/>`;
  const teeth = way => repeat(28, () => `l${10 * way} -9l${10 * way} 9`);
  return litScene(
    wood('#b98d5c', '#6d4522') +
      sheet(
        {
          d: `M170 335${teeth(1)}V1290${teeth(-1)}z`,
          fill: '#fbfaf6',
          degrees: -1.5,
        },
        `${centred('CAFÉ DU LAC', 435, 48, {font: 'monoBold'})}
        ${centred('Quai des Cygnes 12', 485, 27, {font: 'mono'})}
        ${centred('13.04.2026 19:42', 528, 27, {font: 'mono'})}
        ${rule(570)}
        ${repeat(BILL.length, i => row(BILL[i], 655 + 88 * i))}
        ${rule(965)}
        ${row(['TOTAL', 'CHF 50.80'], 1055, {font: 'monoBold', size: 38})}
        ${centred('Merci de votre visite', 1140, 27, {font: 'mono'})}
        ${barcode(1180, 60)}`,
      ),
  );
};

export const DRAWINGS = {tag, menu, receipt};
