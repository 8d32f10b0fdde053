// Phones decode a cut-off file without a word, and Android ignores EXIF, so both are read here.
import {read, stat} from '@dr.pogodin/react-native-fs';

const CHUNK = 65536;
const EXIF = 'Exif\0\0';
const ORIENTATION_TAG = 0x0112;
const JPEG_METADATA = '\xe1';
const JPEG_SCAN = '\xda';

/** The file's bytes as strings of one character each, which Hermes searches natively. */
const openFile = async uri => {
  const {size} = await stat(uri);
  // Android fails a read that starts at the end, and iOS reads everything for a length of 0.
  const bytes = async (start, length) =>
    start < size && length > 0 ? read(uri, length, start, 'ascii') : '';
  return {size, bytes};
};

const numberIn = (bytes, littleEndian) =>
  (littleEndian ? [...bytes].reverse() : [...bytes]).reduce(
    (number, byte) => number * 256 + byte.charCodeAt(0),
    0,
  );

const orientationIn = exif => {
  const tiff = exif.startsWith(EXIF) ? exif.slice(EXIF.length) : exif;
  const at = (start, length) =>
    numberIn(tiff.slice(start, start + length), tiff[0] === 'I');
  const table = at(4, 4);
  for (let index = 0; index < at(table, 2); index++) {
    const entry = table + 2 + 12 * index;
    if (at(entry, 2) === ORIENTATION_TAG) {
      return at(entry + 8, 2);
    }
  }
};

// From the end, where it is unless a motion photo's video follows it.
const holdsMark = async ({size, bytes}, mark, from) => {
  for (let end = size; end > from; end -= CHUNK) {
    const start = Math.max(from, end - CHUNK - mark.length);
    if ((await bytes(start, end - start)).includes(mark)) {
      return true;
    }
  }
  return false;
};

// The end mark counts only after the headers, whose thumbnail has one of its own.
const inspectJpeg = async file => {
  let orientation;
  let at = 2;
  let head = await file.bytes(at, 10);
  while (head[0] === '\xff' && head[1] !== JPEG_SCAN) {
    const length = numberIn(head.slice(2, 4));
    if (head[1] === JPEG_METADATA && head.endsWith(EXIF)) {
      orientation ??= orientationIn(await file.bytes(at + 4, length));
    }
    // A second 0xff is padding.
    at += head[1] === '\xff' ? 1 : 2 + length;
    head = await file.bytes(at, 10);
  }
  return {orientation, whole: await holdsMark(file, '\xff\xd9', at)};
};

const inspectWebp = async file => {
  const lengthAt = async at => numberIn(await file.bytes(at + 4, 4), true);
  const end = 8 + (await lengthAt(0));
  for (let at = 12; at < end && end <= file.size;) {
    const length = await lengthAt(at);
    if ((await file.bytes(at, 4)) === 'EXIF') {
      const exif = await file.bytes(at + 8, Math.min(length, CHUNK));
      return {orientation: orientationIn(exif), whole: true};
    }
    // Only a damaged file has an empty chunk, and its zeros would be walked one by one.
    at = length ? at + 8 + length + (length % 2) : end;
  }
  return {whole: end <= file.size};
};

const inspectPng = async file => {
  const head = await file.bytes(0, CHUNK);
  const exif = head.split('IDAT', 1)[0].indexOf('eXIf');
  return {
    orientation: exif < 0 ? undefined : orientationIn(head.slice(exif + 4)),
    whole: await holdsMark(file, 'IEND', 0),
  };
};

/** {whole, orientation}: whether the file ends as its format should, and its EXIF orientation. */
export const inspectFile = async uri => {
  const file = await openFile(uri);
  const start = await file.bytes(0, 12);
  if (start.startsWith('\xff\xd8')) {
    return inspectJpeg(file);
  }
  if (start.startsWith('\x89PNG')) {
    return inspectPng(file);
  }
  return start.endsWith('WEBP') ? inspectWebp(file) : {whole: true};
};
