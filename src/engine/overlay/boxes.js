const REGION_MARGIN = 0.08;

const span = (a, aSize, b, bSize) =>
  Math.max(0, Math.min(a + aSize, b + bSize) - Math.max(a, b));

export const areaOf = box => box.width * box.height;

export const sharedArea = (a, b) =>
  span(a.x, a.width, b.x, b.width) * span(a.y, a.height, b.y, b.height);

export const holdsCentreOf = (outer, box) => {
  const x = box.x + box.width / 2 - outer.x;
  const y = box.y + box.height / 2 - outer.y;
  return x >= 0 && x <= outer.width && y >= 0 && y <= outer.height;
};

/** The part of a frame that holds all `boxes` with a margin, or all of it when there are none. */
export const regionAround = (boxes, {width, height}) => {
  if (boxes.length === 0) {
    return {x: 0, y: 0, width, height};
  }
  const margin = Math.min(width, height) * REGION_MARGIN;
  const x = Math.max(0, Math.min(...boxes.map(box => box.x)) - margin);
  const y = Math.max(0, Math.min(...boxes.map(box => box.y)) - margin);
  const right = Math.max(...boxes.map(box => box.x + box.width)) + margin;
  const bottom = Math.max(...boxes.map(box => box.y + box.height)) + margin;
  return {
    x,
    y,
    width: Math.min(width, right) - x,
    height: Math.min(height, bottom) - y,
  };
};

/**
 * Maps a frame's boxes into a view that shows the frame, or a region of it, centred:
 * cropped ('cover') or whole ('contain').
 */
export const boxMapper = ({x = 0, y = 0, width, height}, view, fit) => {
  const pick = fit === 'cover' ? Math.max : Math.min;
  const scale = pick(view.width / width, view.height / height);
  const left = (view.width - width * scale) / 2 - x * scale;
  const top = (view.height - height * scale) / 2 - y * scale;
  return box => ({
    x: left + box.x * scale,
    y: top + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  });
};
