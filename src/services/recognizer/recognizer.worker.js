import {expose} from 'comlink';
import {createOcr} from 'engine/ocr';
import {createScanSession} from 'engine/scan/scanSession';
import wasm from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import * as ort from 'onnxruntime-web/wasm';
import {failure} from '../failure';

// The runtime takes threads by itself where the page is cross-origin isolated.
ort.env.wasm.wasmPaths = {wasm};

const openOcr = async folder => {
  // Some servers answer for a missing file with the app's page, which is no JSON either.
  const manifest = await fetch(`${folder}manifest.json`)
    .then(response => response.json())
    .catch(() => {
      throw failure('noModels');
    });
  return createOcr({
    ort,
    manifest,
    loadModel: file => `${folder}${file}?${manifest.version}`,
  });
};

let session;

expose({
  start(folder) {
    session = createScanSession(() => openOcr(folder));
  },
  async call(method, ...args) {
    try {
      return {value: await session[method](...args)};
    } catch ({code, message}) {
      // A thrown error would lose its code on the way to the page.
      return {error: {code, message}};
    }
  },
});
