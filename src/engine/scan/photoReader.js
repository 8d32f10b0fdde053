import {findLines, readLabels} from '../ocr/index.js';
import {findPrices, relabelPrices} from '../prices/index.js';

/** Gives the Page. `onPrices` gets it earlier: with the same prices, but rougher words. */
export const readPhoto = async (ocr, frame, {currency, premium, onPrices}) => {
  const {width, height} = frame;
  const rough = await findLines(ocr, frame, {currency});
  const priced = {
    width,
    height,
    lines: rough,
    ...findPrices(rough, {currency, premium}),
  };
  onPrices?.(priced);

  const lines = await readLabels(ocr, frame, rough, {currency});
  return {
    ...priced,
    lines,
    items: relabelPrices(priced.items, lines, {premium}),
  };
};
