import {createNodeOcr} from '../../../../scripts/lib/nodeOcr.mjs';
import {paperTag, pictureOf} from '../../../../scripts/scenes/film.mjs';
import {createLocalRecognizer} from '../../../services/recognizer/local.js';
import {createScanSession} from '../scanSession.js';

const OPTIONS = {currency: 'USD', premium: false, labels: false};

let ocr;
let frame;
beforeAll(async () => {
  ocr = await createNodeOcr();
  frame = await pictureOf(paperTag('$12.50', {width: 360, height: 640}));
});

it('serves a photo that is asked for during a live frame, with the models opened once', async () => {
  const openOcr = jest.fn(async () => ocr);
  const session = createScanSession(openOcr);
  const onPrices = jest.fn();
  const [live, page] = await Promise.all([
    session.readFrame(frame, OPTIONS),
    session.readPhoto(frame, OPTIONS, onPrices),
  ]);

  expect(live.chips).toMatchObject([{amount: 12.5}]);
  expect(page.items).toMatchObject([{amount: 12.5}]);
  expect(onPrices).toHaveBeenCalledTimes(1);
  expect(openOcr).toHaveBeenCalledTimes(1);
});

it('answers in the same shape as the stand-in', async () => {
  const [real, standIn] = await Promise.all(
    [
      createScanSession(async () => ocr),
      createLocalRecognizer({text: '$12.50'}),
    ].map(async recognizer => {
      await recognizer.prepare();
      recognizer.resetLive();
      const live = await recognizer.readFrame(frame, OPTIONS);
      const page = await recognizer.readPhoto(frame, OPTIONS);
      return [live, live.chips[0], page, page.items[0]].map(part =>
        Object.keys(part).sort(),
      );
    }),
  );
  expect(standIn).toEqual(real);
});

it('carries no chip past a reset', async () => {
  const session = createScanSession(async () => ocr);
  const blank = {...frame, data: new Uint8Array(frame.data.length).fill(230)};
  const before = session.readFrame(frame, OPTIONS);
  session.resetLive();

  expect((await before).chips).toHaveLength(1);
  expect((await session.readFrame(blank, OPTIONS)).chips).toEqual([]);
});

it.each([
  ['noModels', Object.assign(new Error('No manifest'), {code: 'noModels'})],
  ['failed', 'a string, as phones reject with'],
])('names a failure to load (%s), and can try again', async (code, cause) => {
  const session = createScanSession(
    jest.fn(async () => ocr).mockRejectedValueOnce(cause),
  );

  await expect(session.prepare()).rejects.toMatchObject({code});
  await expect(session.prepare()).resolves.toBeUndefined();
});

it('goes on after a frame that cannot be read', async () => {
  const session = createScanSession(async () => ocr);
  const cutShort = {...frame, data: frame.data.slice(0, 100)};

  await expect(session.readFrame(cutShort, OPTIONS)).rejects.toMatchObject({
    code: 'failed',
  });
  expect((await session.readFrame(frame, OPTIONS)).chips).toHaveLength(1);
});
