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

/** Maps a frame's boxes into a view that shows it centred, cropped ('cover') or whole ('contain'). */
export const boxMapper = (frame, view, fit) => {
  const pick = fit === 'cover' ? Math.max : Math.min;
  const scale = pick(view.width / frame.width, view.height / frame.height);
  const left = (view.width - frame.width * scale) / 2;
  const top = (view.height - frame.height * scale) / 2;
  return box => ({
    x: left + box.x * scale,
    y: top + box.y * scale,
    width: box.width * scale,
    height: box.height * scale,
  });
};
