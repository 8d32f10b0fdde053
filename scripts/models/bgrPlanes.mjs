import {FLOAT} from './graph.mjs';

/** RGBA bytes as the planes of floats that the publisher's networks take. */
export const bgrPlanes = (g, rgba) => {
  const planes = g.op('Transpose', [rgba], {perm: [0, 3, 1, 2]});
  return g.cast(g.op('Gather', [planes, g.ints(2, 1, 0)], {axis: 1}), FLOAT);
};
