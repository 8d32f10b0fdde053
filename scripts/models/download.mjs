import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import axios from 'axios';

const SILENCE_LIMIT_MS = 30000;

export const sha256Of = bytes =>
  createHash('sha256').update(bytes).digest('hex');

/** The source has no such file or cannot be reached, so another source may be tried. */
export class UnavailableError extends Error {}

export const verified = (bytes, sha256, name) => {
  const actual = sha256Of(bytes);
  if (actual !== sha256) {
    throw new Error(
      `${name} has the checksum ${actual}, not the pinned ${sha256}.`,
    );
  }
  return bytes;
};

/** Nobody sees half a file, even if this process is stopped or another runs beside it. */
export const writeWhole = (file, content) => {
  const partial = `${file}.${process.pid}.part`;
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(partial, content);
  renameSync(partial, file);
};

export const download = async (url, report) => {
  const name = new URL(url).pathname.split('/').pop();
  try {
    const {data} = await axios.get(url, {
      responseType: 'arraybuffer',
      timeout: SILENCE_LIMIT_MS,
      onDownloadProgress: ({loaded, total}) =>
        total > 1e6 &&
        report(`  ${name}: ${Math.round((100 * loaded) / total)}%`),
    });
    return data;
  } catch (error) {
    throw new UnavailableError(error.message || error.code);
  }
};

/** Keeps what `fetchBytes` gives in `file`. A damaged copy is fetched again. */
export const cached = async (file, sha256, fetchBytes) => {
  const kept = existsSync(file) && readFileSync(file);
  if (kept && (!sha256 || sha256Of(kept) === sha256)) {
    return kept;
  }
  const bytes = await fetchBytes();
  writeWhole(file, sha256 ? verified(bytes, sha256, file) : bytes);
  return bytes;
};
