// Draws files for the browser's fake camera and its file picker.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from '@playwright/test';
import sharp from 'sharp';
import {DRAWINGS} from '../../scripts/scenes/drawings.mjs';
import {
  PORTRAIT,
  handHeld,
  paperTag,
  pictureOf,
  shoot,
} from '../../scripts/scenes/film.mjs';

let fileCount = 0;

const save = async (extension, bytes) => {
  const file = test.info().outputPath(`drawn-${fileCount++}.${extension}`);
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(file, bytes);
  return file;
};

const jpegOf = ({width, height, data}) =>
  sharp(data, {raw: {width, height, channels: 4}})
    .jpeg({quality: 90})
    .toBuffer();

/**
 * A clip that Chromium plays in a loop at 30 frames a second. Each shot shows its `svg` for
 * `frames` frames at `pose(index)`, and does so `times` times.
 */
export const clip = async (shots, size = PORTRAIT) => {
  const jpegs = [];
  for (const {svg, frames = 8, times = 1, pose = handHeld} of shots) {
    const picture = await pictureOf(svg);
    const shot = [];
    for (let index = 0; index < frames; index++) {
      shot.push(await jpegOf(shoot(picture, pose(index), size)));
    }
    jpegs.push(...Array(times).fill(shot).flat());
  }
  return save('mjpeg', Buffer.concat(jpegs));
};

/** A hand-held clip of the lines of `text` on plain paper. */
export const tagClip = (text, size) =>
  clip([{svg: paperTag(text, size)}], size);

/** A hand-held clip of the demo's 'tag', 'menu' or 'receipt'. */
export const sceneClip = name => clip([{svg: DRAWINGS[name]()}]);

const photo = async svg => save('jpg', await jpegOf(await pictureOf(svg)));

export const tagPhoto = (text, size) => photo(paperTag(text, size));

export const scenePhoto = name => photo(DRAWINGS[name]());
