/**
 * Sets parts of a line side by side as SVG outlines, so that no installed font is needed.
 * A part is {text, font (from fontkit), size = 1, rise = 0, gap = 0, stacked}; lengths are in ems
 * and the baseline is y = 0. Gives the outlines, their extent, and where each part lies.
 */
export const typeset = (parts, {tracking = 0} = {}) => {
  const paths = [];
  let [x, top, bottom] = [0, Infinity, -Infinity];
  const spans = parts.map(
    ({text, font, size = 1, rise = 0, gap = 0, stacked}) => {
      x += gap;
      const start = x;
      const unit = size / font.unitsPerEm;
      const {glyphs, positions} = font.layout(text);
      glyphs.forEach((glyph, i) => {
        const {xAdvance, xOffset, yOffset} = positions[i];
        const path = stacked
          ? glyph.path.transform(
              0,
              -unit,
              -unit,
              0,
              x + 0.88,
              (xAdvance * unit) / 2,
            )
          : glyph.path.transform(
              unit,
              0,
              0,
              -unit,
              x + xOffset * unit,
              -rise - yOffset * unit,
            );
        if (path.commands.length) {
          // toSVG keeps two decimals.
          paths.push(path.scale(100).toSVG());
          top = Math.min(top, path.bbox.minY);
          bottom = Math.max(bottom, path.bbox.maxY);
        }
        x += (stacked ? 1 : xAdvance * unit) + (xAdvance ? tracking * size : 0);
      });
      return {start, end: x};
    },
  );
  const svg = `<path transform="scale(0.01)" d="${paths.join('')}"/>`;
  return {
    svg,
    width: Math.max(...spans.map(({end}) => end)),
    top,
    bottom,
    spans,
  };
};
