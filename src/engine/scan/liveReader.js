import {readLines} from '../ocr/index.js';
import {findPrices} from '../prices/index.js';

export const createLiveReader =
  ocr =>
  async (frame, {currency, premium, labels}) => {
    const quads = await ocr.detect(frame, {pixels: 300000});
    const lines = await readLines(ocr, frame, quads, {currency});
    const {items, pageCurrency} = findPrices(lines, {currency, premium});
    return {
      width: frame.width,
      height: frame.height,
      chips: items.map((item, id) => ({...item, id})),
      lines: labels
        ? lines
            .map(({text, box}, id) => ({id, text, box}))
            .filter(({text}) => text)
        : [],
      pageCurrency,
      hint: items.length ? null : 'nothing',
    };
  };
