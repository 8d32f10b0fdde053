// Fits the glyph probe on drawn lines and rewrites scripts/models/probe.json. See docs/models.md.
// Usage: npm run models:fit -- FONT_FOLDER
import {writeFileSync} from 'node:fs';
import * as ort from 'onnxruntime-node';
import {LINE_HEIGHT, STEP} from '../../../src/engine/ocr/strips.js';
import {RECOGNIZERS} from '../catalog.mjs';
import {FLOAT, editModel} from '../graph.mjs';
import {
  FEATURES,
  PROBE_FILE,
  featuresOf,
  pack,
  unpack,
} from '../probeGraph.mjs';
import {readStrip} from '../recognizerGraph.mjs';
import {publisherFiles} from '../sources.mjs';
import {createDrawer, loadFamilies} from './draw.mjs';
import {createLineMaker} from './lines.mjs';
import {createDice} from './dice.mjs';
import {FEATURE_UNIT, train} from './train.mjs';

const LINES = 48000;
const LINES_FOR_STATISTICS = 400;
const SESSION_OPTIONS = {intraOpNumThreads: 1};

const openFeatureReader = async () => {
  const {onnx} = await publisherFiles(RECOGNIZERS.find(({probe}) => probe));
  const g = editModel(onnx);
  readStrip(g);
  g.output('features', FLOAT, ['steps', FEATURES], featuresOf(g));
  const session = await ort.InferenceSession.create(
    g.toBytes(),
    SESSION_OPTIONS,
  );
  return async ({strip, kinds}) => {
    const dims = [1, kinds.length * STEP, LINE_HEIGHT, 3];
    const {features} = await session.run({
      strip: new ort.Tensor('uint8', strip, dims),
    });
    return features.data;
  };
};

const statisticsOf = samples => {
  const steps = samples.reduce((total, {kinds}) => total + kinds.length, 0);
  const average = measure => {
    const sums = new Float64Array(FEATURES);
    for (const {features} of samples) {
      features.forEach(
        (value, i) =>
          (sums[i % FEATURES] += measure(value, i % FEATURES) / steps),
      );
    }
    return sums;
  };
  const mean = average(value => value);
  const spread = average((value, i) => (value - mean[i]) ** 2).map(Math.sqrt);
  // Packing would round a very small spread to zero.
  const least = Math.max(...spread) / 100;
  return {
    mean: pack(mean),
    spread: pack(spread.map(value => Math.max(value, least))),
  };
};

const dice = createDice(1);
const makeLine = createLineMaker(dice);
const draw = createDrawer(dice, loadFamilies(process.argv[2]));
const readFeatures = await openFeatureReader();

const drawSamples = async (count, keep) => {
  const samples = [];
  while (samples.length < count) {
    const drawn = await draw(makeLine());
    if (drawn) {
      samples.push({
        kinds: drawn.kinds,
        features: keep(await readFeatures(drawn)),
      });
    }
  }
  return samples;
};

console.error(`Drawing ${LINES} lines`);
const statistics = statisticsOf(
  await drawSamples(LINES_FOR_STATISTICS, features => features),
);
const [mean, spread] = [statistics.mean, statistics.spread].map(unpack);
const samples = await drawSamples(LINES, features => {
  const bytes = new Int8Array(features.length);
  for (let i = 0; i < bytes.length; i++) {
    const standard = (features[i] - mean[i % FEATURES]) / spread[i % FEATURES];
    bytes[i] = Math.max(
      -127,
      Math.min(127, Math.round(standard * FEATURE_UNIT)),
    );
  }
  return bytes;
});

console.error('Fitting');
const layers = Object.entries(await train(samples, dice, SESSION_OPTIONS));
const packed = Object.fromEntries(
  layers.map(([name, values]) => [name, pack(values)]),
);
writeFileSync(
  PROBE_FILE,
  `${JSON.stringify({...statistics, ...packed}, null, 2)}\n`,
);
