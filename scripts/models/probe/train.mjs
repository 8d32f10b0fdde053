// Fits the probe with Adam. The gradients are an ONNX graph, as JavaScript would take an hour.
import * as ort from 'onnxruntime-node';
import {KINDS} from '../../../src/engine/ocr/glyphKinds.js';
import {FLOAT, INT8, newModel} from '../graph.mjs';
import {
  CONTEXT,
  FEATURES,
  HIDDEN,
  PADS,
  SHAPES,
  probeLayers,
} from '../probeGraph.mjs';

const EPOCHS = 10;
const LINES_PER_BATCH = 48;
const RATE = 0.002;
const DECAY = 0.08;
const GAP = CONTEXT >> 1;
/** Features are held as signed bytes, in this many parts of their standard deviation. */
export const FEATURE_UNIT = 20;

const gradientGraph = () => {
  const g = newModel('gradients');
  const {op} = g;
  const bytes = g.input('features', INT8, ['steps', FEATURES]);
  const features = op('Div', [g.cast(bytes, FLOAT), g.scalar(FEATURE_UNIT)]);
  const wanted = g.input('wanted', FLOAT, ['steps', KINDS.length]);
  const weights = Object.fromEntries(
    Object.entries(SHAPES).map(([name, dims]) => [
      name,
      g.input(name, FLOAT, dims),
    ]),
  );
  const {hidden, chances} = probeLayers(g, features, weights);
  const sum = (value, axis) =>
    op('ReduceSum', [value, g.ints(axis)], {keepdims: 0});
  // The gaps between lines want nothing, and so add nothing.
  const counted = op('ReduceSum', [wanted, g.ints(1)]);
  const errors = op('Sub', [op('Mul', [chances, counted]), wanted]);
  const byKind = op('Transpose', [errors]);
  const passedBack = op(
    'ConvTranspose',
    [g.reshape(byKind, 1, KINDS.length, -1), 'second'],
    {pads: PADS},
  );
  const hiddenErrors = g.reshape(
    op('Mul', [passedBack, op('Sign', [hidden])]),
    HIDDEN,
    -1,
  );
  const second = op(
    'Conv',
    [g.reshape(hidden, HIDDEN, 1, -1), g.reshape(byKind, KINDS.length, 1, -1)],
    {pads: PADS},
  );
  const gradients = {
    first: op('Gemm', [features, hiddenErrors], {transA: 1, transB: 1}),
    firstBias: sum(hiddenErrors, 1),
    second: op('Transpose', [second], {perm: [1, 0, 2]}),
    secondBias: sum(errors, 0),
  };
  for (const [name, dims] of Object.entries(SHAPES)) {
    g.output(`${name}Gradient`, FLOAT, dims, gradients[name]);
  }
  return g.toBytes();
};

const batchOf = samples => {
  const steps = samples.reduce(
    (total, {kinds}) => total + kinds.length + GAP,
    0,
  );
  const features = new Int8Array(steps * FEATURES);
  const wanted = new Float32Array(steps * KINDS.length);
  let step = 0;
  for (const sample of samples) {
    features.set(sample.features, step * FEATURES);
    for (const kind of sample.kinds) {
      wanted[step++ * KINDS.length + kind] = 1;
    }
    step += GAP;
  }
  return {
    features: new ort.Tensor('int8', features, [steps, FEATURES]),
    wanted: new ort.Tensor('float32', wanted, [steps, KINDS.length]),
  };
};

/** `samples` are {features, kinds}. Gives a Float32Array for each name in SHAPES. */
export const train = async (samples, dice, options) => {
  const session = await ort.InferenceSession.create(gradientGraph(), options);
  const layers = Object.entries(SHAPES).map(([name, dims]) => {
    const length = dims.reduce((product, side) => product * side);
    const values = Float32Array.from({length}, () => dice.between(-0.03, 0.03));
    return {
      name,
      dims,
      values,
      mean: new Float32Array(length),
      square: new Float32Array(length),
    };
  });
  const rounds = Math.ceil((EPOCHS * samples.length) / LINES_PER_BATCH);
  for (let round = 1; round <= rounds; round++) {
    const gradients = await session.run({
      ...batchOf(
        Array.from({length: LINES_PER_BATCH}, () => dice.pick(samples)),
      ),
      ...Object.fromEntries(
        layers.map(({name, dims, values}) => [
          name,
          new ort.Tensor('float32', values, dims),
        ]),
      ),
    });
    const rate = RATE * Math.min(round / 200, 1 - round / rounds);
    for (const {name, values, mean, square} of layers) {
      gradients[`${name}Gradient`].data.forEach((gradient, i) => {
        mean[i] += 0.1 * (gradient - mean[i]);
        square[i] += 0.01 * (gradient * gradient - square[i]);
        values[i] -=
          rate * (mean[i] / (Math.sqrt(square[i]) + 1e-6) + DECAY * values[i]);
      });
    }
  }
  return Object.fromEntries(layers.map(({name, values}) => [name, values]));
};
