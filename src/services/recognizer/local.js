import {findPrices, linesFromText} from 'engine/prices';

/** Sees the lines of `text` in any picture. `failure` is 'noModels' or 'failed'. */
export const createLocalRecognizer = ({text = '฿380', failure = null} = {}) => {
  const prepare = async () => {
    if (failure) {
      throw Object.assign(new Error('Recognition failed.'), {code: failure});
    }
  };
  const pageOf = async ({width, height}, {currency, premium}) => {
    await prepare();
    const lines = linesFromText(text);
    return {width, height, lines, ...findPrices(lines, {currency, premium})};
  };

  return {
    prepare,
    async readPhoto(frame, options, onPrices) {
      const page = await pageOf(frame, options);
      onPrices?.(page);
      return page;
    },
    async readFrame(frame, options) {
      const {items, lines, ...page} = await pageOf(frame, options);
      return {
        ...page,
        chips: items.map((item, id) => ({...item, id})),
        lines: options.labels
          ? lines.map((line, id) => ({id, text: line.text, box: line.box}))
          : [],
        hint: items.length ? null : 'nothing',
      };
    },
    resetLive: () => {},
    setText: value => {
      text = value;
    },
    setFailure: value => {
      failure = value;
    },
  };
};
