import {PORTRAIT, handHeld, paper, paperTag} from '../scripts/scenes/film.mjs';
import {settingsRecord} from '../src/testing/records.js';
import {clip, sceneClip, tagClip} from './support/scenes.js';
import {button, expect, openTab, test} from './support/test.js';

const TAG = '฿380 is €10.00';

const chips = page => page.getByTestId('price-chip');

/**
 * Runs in the page. For each frame that the app takes from the camera, `taken` gets whether its
 * corner is marked and, as `chips`, what the frames before it left on screen. `glare` is a
 * rectangle to white out in the first frame.
 */
const recordFrames = glare => {
  const {prototype} = OffscreenCanvasRenderingContext2D;
  const {getImageData} = prototype;
  window.taken = [];
  let isFirst = true;
  prototype.getImageData = function (...area) {
    if (glare && isFirst) {
      this.fillStyle = '#f3efe6';
      this.fillRect(...glare);
    }
    isFirst = false;
    const image = getImageData.apply(this, area);
    const isMarked = image.data[0] < 128;
    setTimeout(() => {
      const shown = document.querySelectorAll('[data-testid=price-chip]');
      window.taken.push({
        isMarked,
        chips: [...shown].map(chip => chip.ariaLabel),
      });
    });
    return image;
  };
};

const recorded = glare => page => page.addInitScript(recordFrames, glare);

const framesOf = page => page.evaluate(() => window.taken);

const nextFrames = async (page, count) => {
  const from = (await framesOf(page)).length;
  await page.waitForFunction(end => window.taken.length >= end, from + count);
  return (await framesOf(page)).slice(from);
};

const middleOf = ({x, y, width, height}) => [x + width / 2, y + height / 2];

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** How many points the price's outline is from where the preview shows a `point` of the frame. */
const missOf = async (page, point, frame) => {
  const view = await page.locator('video').boundingBox();
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  const [x, y] = middleOf(
    await page.getByTestId('price-outline').boundingBox(),
  );
  const [middleX, middleY] = middleOf(view);
  return Math.hypot(
    x - middleX - scale * (point[0] - frame.width / 2),
    y - middleY - scale * (point[1] - frame.height / 2),
  );
};

const priceAt = ([x, y], size, frame) =>
  paper([{text: '฿380', x, y: y + 0.36 * size, size, anchor: 'middle'}], frame);

test('a hand-held menu settles on its prices and stays there, with no chip in the way', async ({
  openApp,
}) => {
  const page = await openApp({
    camera: await sceneClip('menu'),
    records: {settings: settingsRecord({from: 'JPY'})},
    before: recorded(),
  });
  await expect(chips(page)).toHaveCount(7);

  const frames = await nextFrames(page, 40);
  for (const frame of frames) {
    expect(frame.chips.map(label => label.split(' ')[0])).toEqual(
      ['850', '980', '480', '450', '380', '1,200', '600'].map(yen => `¥${yen}`),
    );
  }
  const boxes = await page
    .getByTestId(/price-(chip|outline)/)
    .evaluateAll(all =>
      all.map(node => ({
        ...node.getBoundingClientRect().toJSON(),
        isChip: Boolean(node.ariaLabel),
      })),
    );
  for (const chip of boxes.filter(({isChip}) => isChip)) {
    expect(boxes.filter(other => overlap(chip, other))).toEqual([chip]);
  }
});

test('one chip follows its price as the hand moves', async ({openApp}) => {
  const svg = priceAt([360, 640], 70, PORTRAIT);
  const at = share => ({
    x: 120 * share - 60,
    y: 160 * share - 80,
    zoom: 1 + 0.1 * share,
    degrees: 4 * share,
  });
  const hold = share => ({
    svg,
    frames: 3,
    times: 20,
    pose: i => ({...handHeld(i), ...at(share)}),
  });
  const move = pose => ({svg, frames: 20, pose});
  const page = await openApp({
    camera: await clip([
      hold(0),
      move(i => at(i / 20)),
      hold(1),
      move(i => at(1 - i / 20)),
    ]),
  });
  const chip = await chips(page).elementHandle();

  for (const {x, y} of [at(0), at(1), at(0)]) {
    await expect
      .poll(() => missOf(page, [360 + x, 640 + y], PORTRAIT), {
        intervals: [100],
      })
      .toBeLessThan(8);
  }
  expect(await chip.evaluate(node => node.isConnected && node.ariaLabel)).toBe(
    TAG,
  );
});

for (const [shape, frame, point] of [
  ['tall', {width: 720, height: 1280}, [250, 800]],
  ['3:4', {width: 1200, height: 1600}, [740, 620]],
  ['landscape', {width: 1920, height: 1080}, [870, 420]],
]) {
  test(`the outline lies on the price in a ${shape} frame, whichever way the screen is`, async ({
    openApp,
  }) => {
    const svg = priceAt(point, frame.height / 20, frame);
    const page = await openApp({camera: await clip([{svg, frames: 3}], frame)});
    await expect(chips(page)).toHaveAccessibleName(TAG);
    await expect.poll(() => missOf(page, point, frame)).toBeLessThan(8);

    await page.setViewportSize({width: 900, height: 800});
    await expect.poll(() => missOf(page, point, frame)).toBeLessThan(12);
  });
}

test('a first frame that was misread is corrected', async ({openApp}) => {
  const page = await openApp({
    camera: await clip([{svg: priceAt([360, 640], 110, PORTRAIT)}]),
    before: recorded([431, 570, 90, 140]),
  });
  await expect(chips(page)).toHaveAccessibleName(TAG);
  await nextFrames(page, 10);

  const shown = (await framesOf(page)).map(frame => frame.chips.join());
  expect(shown[1]).toBe('฿38 is €1.00');
  expect(new Set(shown.slice(4))).toEqual(new Set([TAG]));
});

test('a tag that differs by one digit loses the old chip within three frames', async ({
  openApp,
}) => {
  const mark = '<rect width="30" height="30"/></svg>';
  const page = await openApp({
    camera: await clip([
      {svg: paperTag('฿380'), times: 15},
      {svg: paperTag('฿360').replace('</svg>', mark), times: 15},
    ]),
    before: recorded(),
  });
  for (const name of [TAG, '฿360 is €9.47', TAG, '฿360 is €9.47']) {
    await expect(chips(page)).toHaveAccessibleName(name);
  }
  await nextFrames(page, 4);

  const frames = await framesOf(page);
  const stale = frames.filter((frame, i) => {
    const lastThree = frames.slice(Math.max(0, i - 3), i);
    return (
      lastThree.length === 3 &&
      frame.chips.some(name =>
        lastThree.every(({isMarked}) => isMarked === (name === TAG)),
      )
    );
  });
  expect(stale).toEqual([]);
});

test('swapping the pair reads the same tag in the other currency', async ({
  openApp,
}) => {
  const page = await openApp({camera: await tagClip('38.00')});
  await expect(chips(page)).toHaveText(['฿38 → €1.00']);
  await button(page, /Swap/).click();
  await expect(chips(page)).toHaveText(['€38 → ฿1,444.00']);
});

for (const [hint, light] of [
  ['Too dark to read', 0.05],
  ['No prices yet', 1],
]) {
  test(`the hint "${hint}" shows when it is so`, async ({openApp}) => {
    const pose = i => ({...handHeld(i), light});
    const page = await openApp({
      camera: await clip([{svg: paperTag('Welcome'), pose}]),
    });
    await expect(page.getByText(hint)).toBeVisible();
  });
}

test('the camera and the reading stop on another tab, and start again', async ({
  openApp,
}) => {
  const page = await openApp({
    camera: await tagClip('฿380'),
    before: recorded(),
  });
  await expect(chips(page)).toHaveAccessibleName(TAG);
  const track = await page
    .locator('video')
    .evaluateHandle(video => video.srcObject.getTracks()[0]);

  await openTab(page, 'Converter');
  await expect
    .poll(() => track.evaluate(({readyState}) => readyState))
    .toBe('ended');
  await page.waitForTimeout(200);
  const taken = (await framesOf(page)).length;
  await page.waitForTimeout(500);
  expect(await framesOf(page)).toHaveLength(taken);

  await openTab(page, 'Scanner');
  await expect(chips(page)).toHaveAccessibleName(TAG);
});

// Chromium's fake camera has none of these, so the track is given them.
const equipCamera = () => {
  window.settings = {};
  Object.assign(MediaStreamTrack.prototype, {
    getCapabilities: () => ({
      torch: true,
      zoom: {min: 100, max: 400},
      focusMode: ['continuous', 'single-shot'],
    }),
    applyConstraints: async ({advanced}) =>
      Object.assign(window.settings, ...advanced),
  });
};

test('torch, zoom and focus reach a camera that has them', async ({
  openApp,
}) => {
  const page = await openApp({
    camera: await tagClip('฿380'),
    before: blank => blank.addInitScript(equipCamera),
  });
  await page.getByLabel('Torch').click();
  await button(page, /Zoom/).click();
  const view = await page.locator('video').boundingBox();
  await page.mouse.click(view.x + view.width / 2, view.y + 0.4 * view.height, {
    delay: 100,
  });

  await expect
    .poll(() => page.evaluate(() => window.settings))
    .toEqual({
      torch: true,
      zoom: 200,
      focusMode: 'single-shot',
      pointsOfInterest: [{x: expect.closeTo(0.5), y: expect.closeTo(0.4)}],
    });
});
