import {LINE_HEIGHT} from '../../src/engine/ocr/strips.js';
import {bgrPlanes} from './bgrPlanes.mjs';
import {FLOAT, INT32, INT64, UINT8, newModel} from './graph.mjs';

const range = (length, at) => Array.from({length}, (_, i) => at(i));

/**
 * Cuts any number of tilted lines out of a frame in one run, since each run is handed the frame.
 *   window  [top, left, bottom, right]: the part of the frame that holds the lines
 *   pieces  a row per piece: its first column in the strip, then the corner, the step along and
 *           the span across, each as x and y in the window's -1..1 coordinates
 *   owners  for each column of the strip, its piece
 * The strip comes out column by column in BGR, so that a line is one stretch of bytes.
 */
export const cutterGraph = () => {
  const g = newModel('cutter');
  const {op} = g;
  const pixels = g.input('pixels', UINT8, [1, 'height', 'width', 4]);
  const window = g.cast(g.input('window', INT32, [4]), INT64);
  const [from, to] = [0, 2].map(at => g.slice(window, 0, at, at + 2));
  const bgr = bgrPlanes(g, op('Slice', [pixels, from, to, g.ints(1, 2)]));
  const pieces = g.input('pieces', FLOAT, ['pieces', 1, 7]);
  const owners = g.input('owners', INT32, ['columns']);

  const ofColumn = op('Gather', [pieces, owners]);
  const field = (start, end) => g.slice(ofColumn, 2, start, end);
  const count = g.cast(op('Size', [owners]), FLOAT);
  const middles = op('Range', [g.scalar(0.5), count, g.scalar(1)]);
  const along = op('Sub', [g.reshape(middles, -1, 1, 1), field(0, 1)]);
  const tops = op('Add', [field(1, 3), op('Mul', [along, field(3, 5)])]);
  // One product spreads [top x, top y, span x, span y] into a column's 48 points.
  const spread = range(4, row =>
    range(2 * LINE_HEIGHT, i =>
      i % 2 === row % 2 ? (row < 2 ? 1 : ((i >> 1) + 0.5) / LINE_HEIGHT) : 0,
    ),
  );
  const grid = op('MatMul', [
    g.reshape(op('Concat', [tops, field(5, 7)], {axis: 2}), -1, 4),
    g.floats(spread.flat(), [4, 2 * LINE_HEIGHT]),
  ]);
  const sampled = op(
    'GridSample',
    [bgr, g.reshape(grid, 1, -1, LINE_HEIGHT, 2)],
    {padding_mode: 'border'},
  );
  const strip = op('Transpose', [g.cast(sampled, UINT8)], {perm: [0, 2, 3, 1]});
  g.output('strip', UINT8, [1, 'columns', LINE_HEIGHT, 3], strip);
  return g.toBytes();
};
