import {createNodeOcr} from '../../../../scripts/lib/nodeOcr.mjs';
import {DRAWINGS} from '../../../../scripts/scenes/drawings.mjs';
import {
  handHeld,
  paper,
  paperTag,
  pictureOf,
  placeAt,
  shoot,
} from '../../../../scripts/scenes/film.mjs';
import {createLiveReader} from '../liveReader.js';

const SIZE = {width: 480, height: 854};
const MENU = [850, 980, 480, 450, 380, 1200, 600];

let ocr;
beforeAll(async () => {
  ocr = await createNodeOcr();
});

const tag = text => pictureOf(paperTag(text, SIZE));

const drawn = {};
const scene = name => (drawn[name] ??= pictureOf(DRAWINGS[name]()));

const list = prices =>
  pictureOf(
    paper(
      prices.map((text, row) => ({
        text,
        x: 300,
        y: 150 + 50 * row,
        size: 22,
        anchor: 'end',
      })),
      SIZE,
    ),
  );

/** A live reader with a camera before it. `work` lists the models' jobs in the last frames shown. */
const startLive = (initial = {}) => {
  const live = {work: []};
  const readFrame = createLiveReader(
    new Proxy(ocr, {
      get(_, name) {
        live.work.push(...(name === 'pyramid' ? [] : [name]));
        return ocr[name];
      },
    }),
  );
  let index = 0;
  live.show = async (picture, count, {pose, size = SIZE, ...options} = {}) => {
    const results = [];
    live.work = [];
    for (let i = 0; i < count; i++) {
      const frame = shoot(picture, {...handHeld(index++), ...pose?.(i)}, size);
      results.push(
        await readFrame(frame, {
          currency: 'USD',
          premium: false,
          labels: false,
          ...initial,
          ...options,
        }),
      );
    }
    return results;
  };
  return live;
};

const amountsOf = ({chips}) => chips.map(({amount}) => amount);
const idsOf = ({chips}) => chips.map(({id}) => id);
const middleOf = ({x, y, width, height}) => [x + width / 2, y + height / 2];

const expectSteady = (results, settled) =>
  expect(results.map(idsOf)).toEqual(results.map(() => idsOf(settled)));

describe('a steady scene', () => {
  it.each([
    ['tag', 'THB', [380]],
    ['menu', 'JPY', MENU],
    ['receipt', 'CHF', [28.5, 9, 5.8, 7.5, 50.8]],
  ])(
    'settles on the prices of the %s and stays there',
    async (name, currency, amounts) => {
      const live = startLive({currency});
      const results = await live.show(await scene(name), 14);

      expect(amountsOf(results.at(-1))).toEqual(amounts);
      results
        .slice(1)
        .forEach((result, i) =>
          expect(idsOf(result)).toEqual(
            expect.arrayContaining(idsOf(results[i])),
          ),
        );
    },
  );

  it('shows a clear price in the first frame, and soon reads nothing more', async () => {
    const live = startLive();
    const picture = await tag('$12.50');
    const [first] = await live.show(picture, 3);
    expect(amountsOf(first)).toEqual([12.5]);

    expectSteady(await live.show(picture, 8), first);
    expect(live.work).toEqual([]);
  });

  it('corrects a first frame in which glare hid a digit', async () => {
    const live = startLive();
    const whole = paper([{text: '$186', x: 120, y: 450, size: 80}], SIZE);
    const glare =
      '<rect x="274" y="380" width="60" height="90" fill="#f3efe6"/></svg>';
    const [first] = await live.show(
      await pictureOf(whole.replace('</svg>', glare)),
      1,
    );
    expect(amountsOf(first)).toEqual([18]);

    const later = await live.show(await pictureOf(whole), 3);
    expect(later.flatMap(amountsOf)).not.toContain(18);
    expect(amountsOf(later.at(-1))).toEqual([186]);
  });

  it('finds the prices once the lens has focused', async () => {
    const live = startLive({currency: 'JPY'});
    for (const blur of [12, 7, 4]) {
      await live.show(await pictureOf(DRAWINGS.menu(), {blur}), 2);
    }
    const results = await live.show(await scene('menu'), 12);
    expect(amountsOf(results.at(-1))).toEqual(MENU);
  });
});

describe('a moving hand', () => {
  it.each([
    ['pan', i => ({x: 6 * i, y: -14 * i})],
    ['zoom', i => ({x: 0, y: 0, zoom: 1 + 0.025 * i})],
    ['turn', i => ({x: 0, y: 0, degrees: 1.2 * i})],
    ['jerk', i => ({x: i % 2 ? 40 : -20, y: i % 2 ? -60 : 55})],
  ])('keeps each chip on its price through a %s', async (_, pose) => {
    const live = startLive({currency: 'JPY'});
    const picture = await scene('menu');
    const settled = (
      await live.show(picture, 6, {pose: () => ({x: 0, y: 0})})
    ).at(-1);
    expect(amountsOf(settled)).toEqual(MENU);

    const results = await live.show(picture, 10, {pose});
    expect(results.map(result => idsOf(result).sort())).toEqual(
      results.map(() => idsOf(settled).sort()),
    );
    results.forEach(({chips}, i) =>
      chips.forEach(({id, box}) => {
        const atRest = settled.chips.find(chip => chip.id === id).box;
        const [x, y] = placeAt(middleOf(atRest), pose(i), SIZE);
        const [foundX, foundY] = middleOf(box);
        expect(Math.hypot(foundX - x, foundY - y)).toBeLessThan(box.height / 3);
      }),
    );
  });

  it.each([
    [3, 5],
    [9, 2],
  ])(
    'keeps its chips through a blur of %d pixels for %d frames',
    async (blur, count) => {
      const live = startLive({currency: 'JPY'});
      const sharp = await scene('menu');
      const settled = (await live.show(sharp, 6)).at(-1);

      expectSteady(
        await live.show(await pictureOf(DRAWINGS.menu(), {blur}), count),
        settled,
      );
      expectSteady(await live.show(sharp, 3), settled);
    },
  );

  it('keeps its chips when the exposure changes', async () => {
    const live = startLive();
    const picture = await tag('$12.50');
    const settled = (await live.show(picture, 3)).at(-1);
    expectSteady(
      await live.show(picture, 4, {pose: i => ({light: 0.8 - 0.15 * i})}),
      settled,
    );
  });

  it('never shows a part of a price that slides over the edge', async () => {
    const live = startLive({currency: 'JPY'});
    const picture = await tag('¥12 800');
    const out = await live.show(picture, 12, {pose: i => ({x: 20 * i})});
    const held = await live.show(picture, 6, {pose: () => ({x: 190})});
    const back = await live.show(picture, 14, {
      pose: i => ({x: Math.max(0, 190 - 20 * i)}),
    });

    expect(new Set([...out, ...held, ...back].flatMap(amountsOf))).toEqual(
      new Set([12800]),
    );
    expect(amountsOf(back.at(-1))).toEqual([12800]);
  });

  it('reads a page that is held sideways', async () => {
    const pose = () => ({degrees: 90, zoom: 0.9});
    const results = await startLive({currency: 'CHF'}).show(
      await scene('receipt'),
      8,
      {pose},
    );
    expect(amountsOf(results.at(-1)).sort((a, b) => a - b)).toEqual([
      5.8, 7.5, 9, 28.5, 50.8,
    ]);
  });

  it('starts afresh when the phone is turned on its side', async () => {
    const live = startLive();
    await live.show(await tag('$12.50'), 2);
    const size = {width: SIZE.height, height: SIZE.width};
    const [result] = await live.show(
      await pictureOf(paperTag('$12.50', size)),
      1,
      {size},
    );

    expect(result).toMatchObject({...size, chips: [{amount: 12.5}]});
    expect(middleOf(result.chips[0].box)[0]).toBeCloseTo(size.width / 2, -1.3);
  });
});

describe('another tag in the same place', () => {
  it.each([
    ['$380', '$880', 880],
    ['$165', '$185', 185],
    ['$15.50', '$16.50', 16.5],
    ['$380', '$3800', 3800],
    ['$380', 'Sold out', undefined],
    ['$380', ' ', undefined],
  ])(
    'replaces %s with "%s" within three frames',
    async (before, after, amount) => {
      const live = startLive();
      const draw = text =>
        pictureOf(paper([{text, x: 110, y: 450, size: 60}], SIZE));
      const [old] = (await live.show(await draw(before), 4)).at(-1).chips;

      const results = await live.show(await draw(after), 3);
      expect(amountsOf(results[2])).toEqual(amount ? [amount] : []);
      expect(idsOf(results[2])).not.toContain(old.id);
    },
  );

  it('notices one digit in a long list, and leaves the other chips alone', async () => {
    const live = startLive();
    const prices = Array.from({length: 13}, (_, i) => `$${23 + 4 * i}.60`);
    const settled = (await live.show(await list(prices), 8)).at(-1);
    expect(settled.chips).toHaveLength(prices.length);

    const changed = prices.map(price =>
      price === '$63.60' ? '$63.80' : price,
    );
    const results = await live.show(await list(changed), 4);
    expect(amountsOf(results[2])).not.toContain(63.6);
    expect(amountsOf(results[3])).toContain(63.8);
    const others = settled.chips.filter(({amount}) => amount !== 63.6);
    results.forEach(result =>
      expect(idsOf(result)).toEqual(
        expect.arrayContaining(idsOf({chips: others})),
      ),
    );
  });

  it('finds a tag that is put beside the first', async () => {
    const live = startLive();
    const first = {text: '$380', x: 110, y: 300, size: 60};
    await live.show(await pictureOf(paper([first], SIZE)), 6);
    const both = await pictureOf(
      paper([first, {...first, text: '$95', y: 600}], SIZE),
    );
    expect(amountsOf((await live.show(both, 3)).at(-1))).toEqual([380, 95]);
  });
});

describe('settings', () => {
  it('reads the same tag anew in the frame in which the currency changes', async () => {
    const live = startLive({currency: 'TRY'});
    const picture = await tag('1.250');
    expect((await live.show(picture, 4)).at(-1).chips).toMatchObject([
      {amount: 1250, currency: 'TRY'},
    ]);

    for (const {chips} of await live.show(picture, 3, {currency: 'KWD'})) {
      expect(chips).toMatchObject([{amount: 1.25, currency: 'KWD'}]);
    }
  });

  it('links labels in the frame in which premium begins', async () => {
    const live = startLive({currency: 'CHF'});
    const picture = await scene('receipt');
    const free = (await live.show(picture, 10)).at(-1);
    const [premium] = await live.show(picture, 1, {premium: true});

    expect(free.chips[1].label).toBeNull();
    expect(premium.chips[1]).toMatchObject({
      id: free.chips[1].id,
      label: 'Salade verte',
    });
  });

  it('reads words for translation after the prices, a few at a time', async () => {
    const picture = await scene('menu');
    const plain = await startLive({currency: 'JPY'}).show(picture, 5);
    const live = startLive({currency: 'JPY'});
    const results = await live.show(picture, 16, {labels: true});

    expect(results.slice(0, 5).map(amountsOf)).toEqual(plain.map(amountsOf));
    const first = results.find(({lines}) => lines.length);
    expect(amountsOf(first)).toEqual(MENU);
    expect(first.lines.length).toBeLessThan(6);
    expect(results.at(-1).lines.map(({text}) => text)).toEqual(
      expect.arrayContaining(['天ぷらうどん', '焼き鳥', '生ビール']),
    );
    expect((await live.show(picture, 1))[0].lines).toEqual([]);
  });
});

describe('hints', () => {
  it('says that it is dark until there is light', async () => {
    const live = startLive();
    const picture = await tag('$12.50');
    const dark = await live.show(picture, 4, {pose: () => ({light: 0.004})});
    expect(dark.map(({hint}) => hint)).toEqual([null, null, 'dark', 'dark']);

    const lit = await live.show(picture, 4);
    expect(lit.map(({hint}) => hint)).toEqual([null, null, null, null]);
    expect(amountsOf(lit.at(-1))).toEqual([12.5]);
  });

  it('says that nothing is found only after a while', async () => {
    const results = await startLive().show(await tag('Welcome'), 14);
    expect(results[3].hint).toBeNull();
    expect(results.at(-1).hint).toBe('nothing');
  });

  it('takes a frame of a few pixels as an empty one', async () => {
    const [result] = await startLive().show(await tag('$5'), 1, {
      size: {width: 2, height: 2},
    });
    expect(result).toMatchObject({chips: [], hint: null});
  });
});
