import {LINE_HEIGHT} from '../../src/engine/ocr/strips.js';
import {FLOAT, INT32, UINT8, editModel} from './graph.mjs';

/** A line's bytes in; the two likeliest classes of each step out, with their probabilities. */
export const recognizerGraph = publisherModel => {
  const g = editModel(publisherModel);
  const {op} = g;
  const strip = g.input('strip', UINT8, [1, 'columns', LINE_HEIGHT, 3]);
  const planes = g.cast(op('Transpose', [strip], {perm: [0, 3, 2, 1]}), FLOAT);
  const normalised = op('Sub', [
    op('Mul', [planes, g.scalar(2 / 255)]),
    g.scalar(1),
  ]);
  const [chances, classes] = g.pairOp('TopK', [
    g.network(normalised),
    g.ints(2),
  ]);
  g.output('classes', INT32, [1, 'steps', 2], g.cast(classes, INT32));
  g.output('chances', FLOAT, [1, 'steps', 2], chances);
  return g.toBytes();
};
