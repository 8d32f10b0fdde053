// Reads prices from photos, or from lines of text, with the app's own engine. See docs/prices.md.
import path from 'node:path';
import {createInterface} from 'node:readline';
import {findPrices, linesFromText} from '../src/engine/prices/index.js';
import {readPhoto} from '../src/engine/scan/photoReader.js';
import {USAGE, parseOptions, parseRequest} from './scan/options.mjs';
import {reportItems, tableOf} from './scan/report.mjs';

// npm runs a script in the project's root, wherever it was called from.
const CALLERS_FOLDER = process.env.INIT_CWD ?? '';

// One bad input is reported in its place, so that results stay in step with inputs.
const report = async (name, identity, read, {json, to}) => {
  try {
    const result = {...identity, ...(await read())};
    console.log(json ? JSON.stringify(result) : tableOf(name, result, to));
  } catch (error) {
    console.error(`${name}: ${error.message}`);
    process.exitCode = 1;
    if (json) {
      console.log(
        JSON.stringify({...identity, error: error.message, items: []}),
      );
    }
  }
};

const scanPhotos = async options => {
  const {createNodeOcr} = await import('./lib/nodeOcr.mjs');
  const {decodePhoto} = await import('./lib/decodePhoto.mjs');
  const ocr = await createNodeOcr();
  await ocr.warmUp();
  const read = async file => {
    const frame = await decodePhoto(path.resolve(CALLERS_FOLDER, file));
    const started = performance.now();
    const page = await readPhoto(ocr, frame, options);
    const ms = Math.round(performance.now() - started);
    return {
      ms,
      pageCurrency: page.pageCurrency,
      items: await reportItems(page, options),
    };
  };
  for (const file of options.files) {
    await report(file, {file}, () => read(file), options);
  }
};

const scanLines = async options => {
  const read = async json => {
    const request = parseRequest(json, options);
    const lines = linesFromText(request.text);
    const page = {lines, ...findPrices(lines, request)};
    return {
      pageCurrency: page.pageCurrency,
      items: await reportItems(page, request),
    };
  };
  let number = 0;
  for await (const json of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    number++;
    if (json.trim()) {
      await report(`Line ${number}`, {}, () => read(json.trim()), options);
    }
  }
};

// A reader such as `head` may close the pipe early.
process.stdout.on('error', error =>
  process.exit(error.code === 'EPIPE' ? 0 : 1),
);

try {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) {
    console.log(USAGE);
  } else {
    await (options.lines ? scanLines : scanPhotos)(options);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
