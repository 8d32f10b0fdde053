import path from 'node:path';
import * as ort from 'onnxruntime-node';
import {createOcr} from '../../src/engine/ocr/index.js';
import {MODELS_FOLDER, ensureModels} from '../models/ensureModels.mjs';

/** The engine's OCR on onnxruntime-node. Prepares the models first if need be. */
export const createNodeOcr = async ({threads = 2} = {}) =>
  createOcr({
    ort,
    manifest: await ensureModels(),
    loadModel: file => path.join(MODELS_FOLDER, file),
    threads,
  });
