import {KINDS} from '../../src/engine/ocr/glyphKinds.js';
import {LINE_HEIGHT} from '../../src/engine/ocr/strips.js';
import {FLOAT, INT32, UINT8, editModel} from './graph.mjs';
import {fittedProbe} from './probeGraph.mjs';

/** Runs the publisher's network on a strip's bytes and gives its probabilities. */
export const readStrip = g => {
  const {op} = g;
  const strip = g.input('strip', UINT8, [1, 'columns', LINE_HEIGHT, 3]);
  const planes = g.cast(op('Transpose', [strip], {perm: [0, 3, 2, 1]}), FLOAT);
  return g.network(
    op('Sub', [op('Mul', [planes, g.scalar(2 / 255)]), g.scalar(1)]),
  );
};

/**
 * A line's bytes in; the two likeliest classes of each step out, with their probabilities.
 * With the probe, also each step's likeliest glyph kind and the probability of every kind.
 */
export const recognizerGraph = (publisherModel, {probe}) => {
  const g = editModel(publisherModel);
  const [chances, classes] = g.pairOp('TopK', [readStrip(g), g.ints(2)]);
  g.output('classes', INT32, [1, 'steps', 2], g.cast(classes, INT32));
  g.output('chances', FLOAT, [1, 'steps', 2], chances);
  if (probe) {
    const kindChances = fittedProbe(g);
    const kinds = g.op('ArgMax', [kindChances], {axis: 1, keepdims: 0});
    g.output('kinds', INT32, ['steps'], g.cast(kinds, INT32));
    g.output('kindChances', FLOAT, ['steps', KINDS.length], kindChances);
  }
  return g.toBytes();
};
