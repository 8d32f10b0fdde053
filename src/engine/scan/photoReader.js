import {readLines} from '../ocr/index.js';
import {findPrices} from '../prices/index.js';

export const readPhoto = async (ocr, frame, {currency, premium, onPrices}) => {
  const {width, height} = frame;
  const quads = await ocr.detect(frame);
  const read = await readLines(ocr, frame, quads, {currency});
  const lines = read.filter(({text}) => text.trim());
  const page = {
    width,
    height,
    lines,
    ...findPrices(lines, {currency, premium}),
  };
  onPrices?.(page);
  return page;
};
