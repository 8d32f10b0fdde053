// The probe: a small network on the tiny recogniser's features that tells each step's glyph kind.
import {readFileSync} from 'node:fs';
import {KINDS} from '../../src/engine/ocr/glyphKinds.js';
import {fromRoot} from '../lib/files.mjs';

export const PROBE_FILE = fromRoot('scripts/models/probe.json');
const CHANNELS = 160;
export const FEATURES = 7 * CHANNELS;
export const HIDDEN = 48;
export const CONTEXT = 7;
export const PADS = [CONTEXT >> 1, CONTEXT >> 1];
export const SHAPES = {
  first: [FEATURES, HIDDEN],
  firstBias: [HIDDEN],
  second: [KINDS.length, HIDDEN, CONTEXT],
  secondBias: [KINDS.length],
};

/** A row per step: the backbone's 3 by 2 cells, which still know heights, and the last layer. */
export const featuresOf = g => {
  const cells = g.reshape('p2o.pd_op.add.39.0', 3 * CHANNELS, -1, 2);
  const backbone = g.reshape(
    g.op('Transpose', [cells], {perm: [1, 0, 2]}),
    0,
    -1,
  );
  const last = g.op('Transpose', [
    g.reshape('p2o.pd_op.hardswish.1.0', CHANNELS, -1),
  ]);
  return g.op('Concat', [backbone, last], {axis: 1});
};

/** Gives the hidden layer as [1, HIDDEN, steps] and the kinds' probabilities as [steps, kinds]. */
export const probeLayers = (
  g,
  features,
  {first, firstBias, second, secondBias},
) => {
  const {op} = g;
  const rows = op('Relu', [op('Gemm', [features, first, firstBias])]);
  const hidden = g.reshape(op('Transpose', [rows]), 1, HIDDEN, -1);
  const scores = op('Conv', [hidden, second, secondBias], {pads: PADS});
  const byStep = op('Transpose', [g.reshape(scores, KINDS.length, -1)]);
  return {hidden, chances: op('Softmax', [byStep], {axis: 1})};
};

/** Numbers are kept as signed bytes with one scale per layer, which is precise enough. */
export const pack = values => {
  const scale =
    values.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / 127;
  const bytes = Int8Array.from(values, value => Math.round(value / scale));
  return {scale, bytes: Buffer.from(bytes.buffer).toString('base64')};
};

export const unpack = ({scale, bytes}) =>
  Float32Array.from(
    new Int8Array(Buffer.from(bytes, 'base64')),
    value => value * scale,
  );

/** Adds the fitted probe to the tiny recogniser and gives its probabilities. */
export const fittedProbe = g => {
  const fitted = JSON.parse(readFileSync(PROBE_FILE, 'utf8'));
  const constant = (name, dims) => g.floats(unpack(fitted[name]), dims);
  const features = g.op('Div', [
    g.op('Sub', [featuresOf(g), constant('mean')]),
    constant('spread'),
  ]);
  const weights = Object.entries(SHAPES).map(([name, dims]) => [
    name,
    constant(name, dims),
  ]);
  return probeLayers(g, features, Object.fromEntries(weights)).chances;
};
