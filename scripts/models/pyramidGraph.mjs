import {PYRAMID_LEVELS} from '../../src/engine/tracking/pyramid.js';
import {FLOAT, UINT8, newModel} from './graph.mjs';

const LUMA = [0.3, 0.59, 0.11];

/** RGBA bytes in; their softened brightness out as level0, and at half the size again as level1, and so on. */
export const pyramidGraph = () => {
  const g = newModel('pyramid');
  const {op} = g;
  const pixels = g.input('pixels', UINT8, [1, 'height', 'width', 4]);
  const planes = op('Transpose', [g.reshape(pixels, -1, 4)]);
  const rgb = g.cast(g.slice(planes, 0, 0, 3), FLOAT);
  const size = g.slice(op('Shape', [pixels]), 0, 1, 3);
  let image = op('Reshape', [
    op('MatMul', [g.floats(LUMA, [1, 3]), rgb]),
    op('Concat', [g.ints(1, 1), size], {axis: 0}),
  ]);
  for (let level = 0; level < PYRAMID_LEVELS; level++) {
    if (level > 0) {
      image = op('AveragePool', [image], {
        kernel_shape: [2, 2],
        strides: [2, 2],
      });
    }
    // Without this, what is sampled between pixels would shimmer as the picture moves.
    image = op('AveragePool', [image], {
      kernel_shape: [3, 3],
      pads: [1, 1, 1, 1],
    });
    const dims = [1, 1, `height${level}`, `width${level}`];
    g.output(`level${level}`, UINT8, dims, g.cast(image, UINT8));
  }
  return g.toBytes();
};
