import {openSync} from 'fontkit';
import {fromRoot} from '../../../../scripts/lib/files.mjs';
import {createNodeOcr} from '../../../../scripts/lib/nodeOcr.mjs';
import {typeset} from '../../../../scripts/lib/typeset.mjs';
import {paper, pictureOf, shoot} from '../../../../scripts/scenes/film.mjs';
import {findLines, readLabels, readLines} from '../index.js';

// The probe was fitted on none of these.
const FONTS = Object.fromEntries(
  [
    '@expo-google-fonts/chonburi/Chonburi_400Regular.ttf',
    '@expo-google-fonts/itim/400Regular/Itim_400Regular.ttf',
    '@expo-google-fonts/mitr/400Regular/Mitr_400Regular.ttf',
    '@expo-google-fonts/pattaya/Pattaya_400Regular.ttf',
    '@expo-google-fonts/pridi/Pridi_400Regular.ttf',
    '@expo-google-fonts/sriracha/400Regular/Sriracha_400Regular.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSerif-Bold.ttf',
  ].map(file => [
    file.match(/([\w-]+)\.ttf/)[1],
    openSync(fromRoot('node_modules', file)),
  ]),
);
const SIZE = {width: 480, height: 400};
const MENU = ['Tomato soup 4.50', 'Grilled fish 18.90', 'Lemon tart 6.00'];

let ocr;
beforeAll(async () => {
  ocr = await createNodeOcr();
});

const photograph = async (svg, pose) =>
  shoot(await pictureOf(svg, {blur: 0.6}), {noise: 3, ...pose});

const tagOf = (parts, font = FONTS.DejaVuSans) => {
  const {svg} = typeset(parts.map(part => ({font, ...part})));
  return photograph(
    `<svg width="360" height="150"><rect width="360" height="150" fill="#fdf3b0"/>
      <g transform="translate(30 95) scale(60)">${svg}</g></svg>`,
  );
};

const pageOf = (rows, pose, font) =>
  photograph(
    paper(
      rows.map((text, i) => ({text, font, x: 110, y: 160 + 46 * i, size: 26})),
      SIZE,
    ),
    pose,
  );

const read = (frame, currency = 'EUR') => findLines(ocr, frame, {currency});
const textsIn = async (...args) => (await read(...args)).map(({text}) => text);

describe('currency signs', () => {
  test.each(Object.keys(FONTS))(
    '%s: ฿ is never an 8, and an 8 never ฿',
    async name => {
      for (const text of ['฿380', '8380', '880']) {
        expect(
          await textsIn(await tagOf([{text}], FONTS[name]), 'THB'),
        ).toEqual([text]);
      }
    },
  );

  test.each([
    ['120฿', 'THB', 'Pridi_400Regular'],
    ['90บาท', 'THB', 'Mitr_400Regular'],
    ['฿380', 'EUR', 'Mitr_400Regular'],
    ['$380', 'THB', 'DejaVuSans'],
    ['450₽', 'RUB', 'DejaVuSans'],
    ['99руб', 'RUB', 'DejaVuSans'],
    ['₹275', 'INR', 'DejaVuSans'],
    ['₩9,000', 'KRW', 'DejaVuSans'],
  ])('%s with %s as the source', async (text, currency, name) => {
    expect(await textsIn(await tagOf([{text}], FONTS[name]), currency)).toEqual(
      [text],
    );
  });
});

describe('digits of different sizes', () => {
  test.each(['DejaVuSans', 'DejaVuSerif-Bold', 'Mitr_400Regular'])(
    '%s: raised cents never run into the whole part',
    async name => {
      const raised = await tagOf(
        [{text: '199'}, {text: '95', size: 0.55, rise: 0.32}],
        FONTS[name],
      );
      expect([['199⁹⁵'], ['199', '95']]).toContainEqual(
        (await textsIn(raised)).sort(),
      );
      expect(
        await textsIn(await tagOf([{text: '19995'}], FONTS[name])),
      ).toEqual(['19995']);
    },
  );

  test('a wide gap keeps two numbers apart', async () => {
    const frame = await tagOf([{text: '299'}, {text: '2', gap: 0.9}]);
    const quad = [
      [15, 35],
      [260, 35],
      [260, 110],
      [15, 110],
    ];
    const [{text}] = await readLines(ocr, frame, [quad], {currency: 'JPY'});
    expect(text).toMatch(/^299 +2$/);
  });
});

describe('direction', () => {
  test.each([0, 12, -30, 90, 180, 270])(
    'a page turned by %i degrees',
    async degrees => {
      const lines = await read(await pageOf(MENU, {degrees}));
      expect(lines.map(({text}) => text).sort()).toEqual([...MENU].sort());
      for (const {
        quad: [start, end],
        vertical,
      } of lines) {
        const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
        expect(Math.cos(angle - (degrees * Math.PI) / 180)).toBeGreaterThan(
          0.99,
        );
        expect(vertical).toBe(false);
      }
    },
  );

  test.each(['990', '680', '1961'])(
    'a lone %s is not turned over',
    async text => {
      expect(await textsIn(await tagOf([{text}]))).toEqual([text]);
    },
  );

  test('vertical Japanese', async () => {
    const columns = ['天ぷら八百円', '刺身定食千円'];
    const glyphs = columns.flatMap((column, i) =>
      [...column].map((text, row) => ({
        text,
        font: 'mincho',
        x: 280 - 110 * i,
        y: 90 + 46 * row,
        size: 44,
      })),
    );
    const lines = await read(await photograph(paper(glyphs, SIZE)), 'JPY');
    expect(lines.map(({text}) => text).sort()).toEqual([...columns].sort());
    expect(lines.every(({vertical}) => vertical)).toBe(true);
  });
});

describe('scripts that the fast model lacks', () => {
  const withoutScriptModels = () => ({
    ...ocr,
    has: model => ['tiny', 'small'].includes(model),
  });

  test.each([
    ['GEL', ['ხაჭაპური 12.50', 'ხინკალი 2.00', 'ბადრიჯანი 9.00']],
    ['RUB', ['Борщ зелёный 320', 'Пельмени 450', 'Оливье 280']],
    ['THB', ['ผัดไทยกุ้งสด 80', 'ต้มยำรวมมิตร 150', 'ข้าวผัดปู 95']],
    ['EUR', ['ხაჭაპური 12.50', 'ხინკალი 2.00', 'ბადრიჯანი 9.00']],
  ])(
    'with %s as the source, %j gives its digits and no others',
    async (currency, rows) => {
      const lines = await findLines(withoutScriptModels(), await pageOf(rows), {
        currency,
      });
      const digitsOf = texts =>
        texts
          .join(' ')
          .match(/[\d.]*\d/g)
          .sort();
      expect(digitsOf(lines.map(({text}) => text))).toEqual(digitsOf(rows));
      expect(lines.filter(({unreadable}) => unreadable)).toHaveLength(
        rows.length,
      );
    },
  );

  // The script models cannot always be had, so this one answers with fixed glyphs.
  const withModel = (name, text) => ({
    ...ocr,
    has: model => model === name,
    recognize: async (strip, model) =>
      model === name
        ? {glyphs: [...text].map((char, step) => ({char, step, confidence: 1}))}
        : ocr.recognize(strip, model),
  });

  test("a script's own model reads its labels, after the prices", async () => {
    const [thai, frame] = [withModel('thai', 'ข้าวผัด'), await pageOf(['ข้าวผัด'])];
    const rough = await findLines(thai, frame, {currency: 'THB'});
    expect(rough).toMatchObject([{script: 'thai', unreadable: true}]);
    expect(
      await readLabels(thai, frame, rough, {currency: 'THB'}),
    ).toMatchObject([{text: 'ข้าวผัด', unreadable: false}]);
  });

  test('Arabic comes out in reading order, with its numbers unturned', async () => {
    const arabic = withModel(
      'arabic',
      `12.5 ${[...'شاورما'].reverse().join('')}`,
    );
    const lines = await findLines(arabic, await pageOf(['شاورما']), {
      currency: 'AED',
    });
    expect(lines).toMatchObject([{text: 'شاورما 12.5'}]);
  });
});

test.each([
  [480, 400],
  [1, 1],
  [1600, 3],
])('a blank frame of %i by %i has no lines', async (width, height) => {
  const data = new Uint8Array(4 * width * height).fill(255);
  expect(await read({width, height, data})).toEqual([]);
});
