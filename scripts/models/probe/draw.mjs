// Draws a made-up line as the cutter would hand it over from a real photo.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {openSync} from 'fontkit';
import sharp from 'sharp';
import {KINDS} from '../../../src/engine/ocr/glyphKinds.js';
import {LINE_HEIGHT, STEP} from '../../../src/engine/ocr/strips.js';
import {typeset} from '../../lib/typeset.mjs';

/** The .ttf files under `folder`, by family, so that one with many weights counts once. */
export const loadFamilies = folder => {
  const families = new Map();
  for (const file of readdirSync(folder, {recursive: true}).sort()) {
    const skipped = /Thin|ExtraLight|DSEG(14|Weather|7SEGG)/.test(file);
    if (file.endsWith('.ttf') && !skipped) {
      const name = path.basename(file).split(/[_-]/)[0];
      families.set(name, [
        ...(families.get(name) ?? []),
        openSync(path.join(folder, file)),
      ]);
    }
  }
  return [...families.values()];
};

// A segment font's letters are no likeness of print.
const covers = (font, text) =>
  !(/DSEG/.test(font.familyName) && /[^\d.]/.test(text)) &&
  [...text].every(char => font.hasGlyphForCodePoint(char.codePointAt(0)));

export const createDrawer = (dice, families) => {
  const {between, whole, chance, pick} = dice;
  const segmentFonts = families
    .flat()
    .filter(({familyName}) => /DSEG/.test(familyName));
  const fontFor = text => {
    const able = families.filter(([font]) => covers(font, text));
    if (!able.length) {
      return null;
    }
    const font = pick(pick(able));
    return font.italicAngle && chance(0.6) ? fontFor(text) : font;
  };
  // A sign that the line's font lacks comes from another font, as it does in print.
  const withFonts = parts => {
    const allText = parts.map(({text}) => text).join('');
    const onDisplay = !/[^\d.,]{3}/.test(allText) && chance(0.1);
    const main = onDisplay
      ? pick(segmentFonts)
      : (chance(0.75) && fontFor(allText)) || fontFor('0123456789');
    return parts.map(part => ({
      ...part,
      font: covers(main, part.text) ? main : fontFor(part.text),
    }));
  };
  const colours = () => {
    const tinted = (level, spread) =>
      `rgb(${[0, 1, 2].map(() => Math.round(level + between(-spread, spread)))})`;
    const dark = between(0, 110);
    const pair = [dark, between(dark + 60, 255)].map(level =>
      tinted(level, chance(0.3) ? 55 : 10),
    );
    return chance(0.25) ? pair.reverse() : pair;
  };

  const scene = (line, {inverted, columns, stretch, scale, left, top}) => {
    const [ink, paper] = colours();
    const tall = line.bottom - line.top;
    const neighbour = side =>
      chance(0.2)
        ? `<g transform="translate(${between(-2, 2)} ${side * tall * between(1.08, 1.4)})">${line.svg}</g>`
        : '';
    const rule = chance(0.1)
      ? `<rect x="-9" width="99" y="${line.bottom + between(0.02, 0.15)}" height="0.04"/>`
      : '';
    const border = chance(0.08)
      ? `<rect x="${pick([-0.15, line.width + 0.1])}" y="-9" width="0.04" height="99"/>`
      : '';
    const sway = Math.min(10, 800 / columns);
    const turn = (inverted ? 180 : 0) + between(-sway, sway) * between(0, 1);
    const slant = chance(0.25) ? between(-10, 10) : 0;
    return (
      `<svg width="${columns}" height="${LINE_HEIGHT}"><rect width="100%" height="100%" fill="${paper}"/>` +
      `<g fill="${ink}" transform="rotate(${turn} ${columns / 2} ${LINE_HEIGHT / 2}) translate(${left} ${top}) ` +
      `scale(${scale * stretch} ${scale}) skewX(${slant}) translate(0 ${-line.top})">` +
      `${line.svg}${neighbour(-1)}${neighbour(1)}${rule}${border}</g></svg>`
    );
  };

  const photographed = async (svg, {columns, inked}) => {
    const height = chance(0.35)
      ? LINE_HEIGHT
      : Math.min(LINE_HEIGHT, Math.round((whole(7, 26) * LINE_HEIGHT) / inked));
    const {data, info} = await sharp(Buffer.from(svg))
      .removeAlpha()
      .resize(Math.round((columns * height) / LINE_HEIGHT), height, {
        fit: 'fill',
      })
      .blur(chance(0.4) && between(0.3, 0.3 + height / 45))
      .raw()
      .toBuffer({resolveWithObject: true});
    const noise = between(0, 1) ** 2 * 22;
    const noisy = new Uint8ClampedArray(data);
    for (let i = 0; i < noisy.length; i++) {
      noisy[i] += between(-noise, noise);
    }
    const jpeg = await sharp(noisy, {
      raw: {width: info.width, height, channels: 3},
    })
      .jpeg({quality: whole(35, 95)})
      .toBuffer();
    // Mirrored and turned, the rows become the strip's columns.
    return sharp(jpeg)
      .flip()
      .rotate(90)
      .resize(LINE_HEIGHT, columns, {fit: 'fill', kernel: 'linear'})
      .raw()
      .toBuffer();
  };

  /** Gives the strip and the kind under each of its steps, or null if no font has the text. */
  return async bare => {
    const parts = withFonts(bare.filter(({text}) => text));
    if (parts.some(({font}) => !font)) {
      return null;
    }
    parts[0].gap = 0;
    const line = typeset(parts, {
      tracking: chance(0.7) ? 0 : between(-0.03, 0.12),
    });
    const inked =
      LINE_HEIGHT * (chance(0.2) ? between(0.33, 0.55) : between(0.5, 1.04));
    const scale = inked / Math.max(0.5, line.bottom - line.top);
    const stretch = chance(0.5) ? 1 : between(0.5, 1.35);
    const left = between(0, 18);
    const width = line.width * scale * stretch;
    const steps = Math.max(
      2,
      Math.ceil((left + width + between(0, 14)) / STEP),
    );
    const top = (LINE_HEIGHT - inked) * between(0.15, 0.85);
    const inverted = chance(0.05);
    const columns = steps * STEP;
    const kinds = Uint8Array.from({length: steps}, (_, step) => {
      const x = ((step + 0.5) * STEP - left) / (scale * stretch);
      const part =
        parts[line.spans.findIndex(({start, end}) => x >= start && x < end)];
      return KINDS.indexOf(inverted ? 'inverted' : (part?.kind ?? 'plain'));
    });
    const svg = scene(line, {inverted, columns, stretch, scale, left, top});
    return {strip: await photographed(svg, {columns, inked}), kinds};
  };
};
