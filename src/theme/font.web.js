// Sizes in rem follow the browser's text size, as points follow a phone's.
const rem = size => `${size / 16}rem`;

export const font = (face, size, lineHeight) => ({
  fontFamily: `Poppins-${face}, system-ui, sans-serif`,
  fontSize: rem(size),
  lineHeight: lineHeight && rem(lineHeight),
});

export const fontScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
