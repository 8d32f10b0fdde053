import {bgrPlanes} from './bgrPlanes.mjs';
import {FLOAT, INT32, INT64, UINT8, editModel} from './graph.mjs';

// The publisher's values, in its BGR order.
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];
const TEXT_THRESHOLD = 0.2;

/**
 * RGBA bytes and a working size in; the text mask out, as runs along its rows.
 * `edges` holds a spare first row, then a row for each start and end of a run:
 * [y, x, the sum of the text probabilities to the left of x].
 */
export const detectorGraph = publisherModel => {
  const g = editModel(publisherModel);
  const {op} = g;
  const pixels = g.input('pixels', UINT8, [1, 'height', 'width', 4]);
  const size = g.cast(g.input('size', INT32, [4]), INT64);

  const none = g.floats([]);
  const resized = op('Resize', [pixels, none, none, size], {mode: 'linear'});
  const bgr = bgrPlanes(g, resized);
  const perPlane = values => g.floats(values, [1, 3, 1, 1]);
  const normalised = op('Mul', [
    op('Sub', [bgr, perPlane(MEAN.map(mean => 255 * mean))]),
    perPlane(DEVIATION.map(deviation => 1 / (255 * deviation))),
  ]);

  const map = op('Squeeze', [g.network(normalised), g.ints(0, 1)]);
  const here = op('Pad', [map, g.ints(0, 0, 0, 1)]);
  const before = op('Pad', [map, g.ints(0, 1, 0, 0)]);
  const isText = value => op('Greater', [value, g.scalar(TEXT_THRESHOLD)]);
  const places = op('Transpose', [
    op('NonZero', [op('Xor', [isText(here), isText(before)])]),
  ]);
  const sums = op('GatherND', [op('CumSum', [before, g.ints(1)]), places]);
  const edges = op(
    'Concat',
    [g.cast(places, FLOAT), op('Unsqueeze', [sums, g.ints(1)])],
    {axis: 1},
  );
  // The spare row keeps a blank frame from giving a tensor with no buffer.
  const spare = g.floats([0, 0, 0], [1, 3]);
  g.output('edges', FLOAT, ['n', 3], op('Concat', [spare, edges], {axis: 0}));
  return g.toBytes();
};
