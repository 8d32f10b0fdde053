const LINE_HEIGHT = 32;
const LINE_PITCH = 44;
const CHAR_WIDTH = 16;
const MARGIN = 16;

const lineAt = (text, row) => {
  const characters = [...text];
  const box = {
    x: MARGIN,
    y: MARGIN + row * LINE_PITCH,
    width: characters.length * CHAR_WIDTH,
    height: LINE_HEIGHT,
  };
  const right = box.x + box.width;
  const bottom = box.y + box.height;
  return {
    text,
    confidence: 1,
    box,
    quad: [
      [box.x, box.y],
      [right, box.y],
      [right, bottom],
      [box.x, bottom],
    ],
    vertical: false,
    chars: characters.map((char, i) => ({
      char,
      confidence: 1,
      start: i / characters.length,
      end: (i + 1) / characters.length,
    })),
  };
};

/** A page of stacked lines, as if printed in a fixed-width font and read without doubt. */
export const linesFromText = text =>
  text
    .split(/\r\n|[\r\n]/)
    .map((line, row) => lineAt(line.trim(), row))
    .filter(line => line.text);
