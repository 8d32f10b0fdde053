// What the drawn things lie on, and the light that falls on them.
import {seededRandom} from './random.mjs';

export const WIDTH = 900;
const HEIGHT = 1600;

export const repeat = (count, draw) =>
  Array.from({length: count}, (_, i) => draw(i)).join('');

const ground = fill =>
  `<rect width="${WIDTH}" height="${HEIGHT}" fill="${fill}"/>`;

export const wood = (base, grain) => {
  const random = seededRandom(90210);
  const streak = () => {
    const x = random() * WIDTH;
    const bend = () => x + 26 * Math.sin(x / 70) * random();
    return `<path d="M${x} 0C${bend()} 500 ${bend()} 1000 ${bend()} ${HEIGHT}" fill="none"
      stroke="${grain}" stroke-opacity="${0.05 + 0.2 * random()}" stroke-width="${1 + 7 * random() ** 3}"/>`;
  };
  const joint = i =>
    `<rect x="${70 + 255 * i}" width="4" height="${HEIGHT}" fill="${grain}"/>`;
  return ground(base) + repeat(320, streak) + repeat(4, joint);
};

export const wovenCloth = () => {
  const random = seededRandom(31337);
  const diamond = (x, y, r, fill) =>
    `<path d="M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z" fill="${fill}"/>`;
  const band =
    y => `<rect y="${y - 62}" width="${WIDTH}" height="124" fill="#7c2338"/>
    <path d="M0 ${y - 54}H${WIDTH}M0 ${y + 54}H${WIDTH}" stroke="#d9a648" stroke-width="5"/>
    ${repeat(12, i => diamond(82 * i, y, 38, '#d9a648') + diamond(82 * i, y, 26, '#7c2338') + diamond(82 * i, y, 11, '#ecd9ac'))}`;
  const thread = (path, stroke) =>
    `<path d="${path}" stroke="${stroke}" stroke-opacity="${0.22 * random()}" stroke-width="2"/>`;
  return (
    ground('#14606a') +
    repeat(4, i => band(190 + 410 * i)) +
    repeat(HEIGHT / 4, i => thread(`M0 ${4 * i}H${WIDTH}`, '#000')) +
    repeat(WIDTH / 5, i => thread(`M${5 * i} 0V${HEIGHT}`, '#7aa'))
  );
};

/** A sheet with the outline `d`, its shadow and what is printed on it, turned by `degrees`. */
export const sheet = ({d, fill, degrees}, printed) =>
  `<g transform="rotate(${degrees} ${WIDTH / 2} ${HEIGHT / 2})">
    <path d="${d}" transform="translate(8 16)" opacity="0.5" filter="url(#soft)"/>
    <path d="${d}" fill="${fill}"/>${printed}</g>`;

export const litScene = content =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <filter id="soft"><feGaussianBlur stdDeviation="13"/></filter>
    <radialGradient id="light" cx="0.4" cy="0.4" r="0.8">
      <stop offset="0.3" stop-color="#1a0f05" stop-opacity="0"/>
      <stop offset="1" stop-color="#1a0f05" stop-opacity="0.45"/>
    </radialGradient>
    ${content}${ground('url(#light)')}</svg>`;
