import {decodeSteps} from './decode.js';
import {quadsFromEdges} from './regions.js';
import {COLUMN_BYTES, LINE_HEIGHT, batchesOf, planStrip} from './strips.js';

const DETECTOR_GRID = 32;
const DETECT_PIXELS = 700000;
const MAX_ZOOM = 1.2;
const FIRST_NEEDED = ['detector', 'cutter', 'tiny', 'pyramid'];

/**
 * `ort` is any ONNX Runtime package, `manifest` is models/manifest.json, and `loadModel(file)`
 * gives what InferenceSession.create takes. Each model is loaded when first needed.
 */
export const createOcr = ({ort, loadModel, manifest, threads}) => {
  const sessions = new Map();
  const optionsFor = name => ({
    intraOpNumThreads: threads,
    // An arena keeps the memory of its largest run, which only the busiest model repays in time.
    enableCpuMemArena: name === 'tiny',
    enableMemPattern: false,
    // Each model has threads of its own, which must rest while another model runs.
    extra: {session: {force_spinning_stop: '1'}},
  });
  const open = name => {
    if (!sessions.has(name)) {
      const opening = (async () =>
        ort.InferenceSession.create(
          await loadModel(`${name}.onnx`),
          optionsFor(name),
        ))();
      sessions.set(name, opening);
      opening.catch(() => sessions.delete(name));
    }
    return sessions.get(name);
  };
  // onnxruntime-web refuses a run while another is under way.
  let lastRun = Promise.resolve();
  const run = async (name, feeds) => {
    const session = await open(name);
    const result = lastRun.then(() => session.run(feeds));
    lastRun = result.catch(() => {});
    return result;
  };
  const pixelsOf = ({width, height, data}) =>
    new ort.Tensor('uint8', data, [1, height, width, 4]);

  return {
    has: model => model in manifest.characters,

    /** Loads what the first prices need. Rejects if the models are missing. */
    async warmUp() {
      for (const name of FIRST_NEEDED) {
        await open(name);
      }
    },

    /** The frame's brightness at ever smaller sizes; see src/engine/tracking/pyramid.js. */
    async pyramid(frame) {
      const levels = await run('pyramid', {pixels: pixelsOf(frame)});
      return Object.keys(levels)
        .sort()
        .map(name => {
          const {dims, data} = levels[name];
          return {width: dims[3], height: dims[2], data};
        });
    },

    /** Finds the lines, looking at the frame scaled to about `pixels` pixels. */
    async detect(frame, {pixels = DETECT_PIXELS} = {}) {
      const sides = [frame.width, frame.height];
      const zoom = Math.min(
        MAX_ZOOM,
        Math.sqrt(pixels / (sides[0] * sides[1])),
      );
      const [width, height] = sides.map(
        side =>
          DETECTOR_GRID *
          Math.max(1, Math.round((side * zoom) / DETECTOR_GRID)),
      );
      const {edges} = await run('detector', {
        pixels: pixelsOf(frame),
        size: new ort.Tensor('int32', Int32Array.of(1, height, width, 4)),
      });
      return quadsFromEdges(edges.data).map(quad =>
        quad.map(([x, y]) => [(x * sides[0]) / width, (y * sides[1]) / height]),
      );
    },

    /** Gives each quad's pixels as a level strip. */
    async cut(frame, quads) {
      const strips = [];
      for (const batch of batchesOf(quads)) {
        const {window, pieces, owners, spans} = planStrip(frame, batch);
        const {strip} = await run('cutter', {
          pixels: pixelsOf(frame),
          window: new ort.Tensor('int32', window),
          pieces: new ort.Tensor('float32', pieces, [batch.length, 1, 7]),
          owners: new ort.Tensor('int32', owners),
        });
        for (const [first, end] of spans) {
          strips.push(
            strip.data.slice(first * COLUMN_BYTES, end * COLUMN_BYTES),
          );
        }
      }
      return strips;
    },

    /** Reads a strip with one model. Only the tiny model has a probe. */
    async recognize(strip, model) {
      const columns = strip.length / COLUMN_BYTES;
      const {classes, chances, kinds, kindChances} = await run(model, {
        strip: new ort.Tensor('uint8', strip, [1, columns, LINE_HEIGHT, 3]),
      });
      return {
        glyphs: decodeSteps(
          classes.data,
          chances.data,
          manifest.characters[model],
        ),
        probe: kinds && {kinds: kinds.data, chances: kindChances.data},
      };
    },
  };
};
