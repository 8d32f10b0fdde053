import sharp from 'sharp';
import {writeProjectFile} from '../lib/files.mjs';
import {DRAWINGS} from '../scenes/drawings.mjs';

export default () =>
  Promise.all(
    Object.entries(DRAWINGS).map(async ([name, draw]) =>
      writeProjectFile(
        `generated/scenes/${name}.jpg`,
        await sharp(Buffer.from(draw())).jpeg({quality: 88}).toBuffer(),
      ),
    ),
  );
