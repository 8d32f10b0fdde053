import sharp from 'sharp';
import {tagPhoto} from './support/scenes.js';
import {button, expect, importPhoto, test} from './support/test.js';

const file = (name, buffer) => ({
  name,
  mimeType: `image/${name.split('.')[1]}`,
  buffer,
});

test('sideways, transparent, grey and WebP photos read like any other', async ({
  openApp,
}) => {
  const source = await tagPhoto('฿380');
  const {width, height} = await sharp(source).metadata();
  const ink = await sharp(source)
    .greyscale()
    .threshold(110)
    .negate()
    .toColourspace('b-w')
    .png()
    .toBuffer();
  const blackOnNothing = sharp({
    create: {width, height, channels: 3, background: 'black'},
  }).joinChannel(ink);
  const variants = {
    'sideways.jpeg': sharp(source)
      .rotate(270)
      .withMetadata({orientation: 6})
      .jpeg(),
    'transparent.png': blackOnNothing.png(),
    'grey.jpeg': sharp(source).toColourspace('b-w').jpeg(),
    'tag.webp': sharp(source).webp(),
    'large.jpeg': sharp(source).resize(5600).jpeg(),
  };
  const page = await openApp();
  for (const [name, image] of Object.entries(variants)) {
    await importPhoto(page, file(name, await image.toBuffer()));
    await expect(page.getByTestId('scan-item'), name).toHaveText([
      '฿380€10.00',
    ]);
    await button(page, 'Back').click();
  }
  await expect(page.getByText('5 scans left')).toBeVisible();
});

test('a bad file gets its own message and uses no scan', async ({openApp}) => {
  const jpeg = await sharp(await tagPhoto('฿380'))
    .jpeg()
    .toBuffer();
  const huge = sharp({
    create: {width: 11000, height: 10000, channels: 3, background: 'white'},
  });
  const page = await openApp();
  for (const [buffer, message] of [
    [Buffer.from('Pad Thai 80'), /not a picture/],
    [Buffer.alloc(0), /not a picture/],
    [jpeg.subarray(0, jpeg.length * 0.7), /cut off or damaged/],
    [await huge.jpeg().toBuffer(), /over 100 megapixels/],
  ]) {
    await importPhoto(page, file('photo.jpeg', buffer));
    await expect(page.getByText(message)).toBeVisible();
    await button(page, 'Back to Scanner').click();
  }
  await expect(page.getByText('10 scans left')).toBeVisible();
});
