export const light = {
  accent: '#C4350F',
  onAccent: '#FFFFFF',
  tint: '#FFEDE6',
  ground: '#F4F4F5',
  card: '#FFFFFF',
  sunken: '#EBEBED',
  line: '#E1E1E4',
  outline: '#85848C',
  text: '#1C1B1F',
  muted: '#5F5E66',
  positive: '#136C37',
  positiveTint: '#E1F4E8',
  warning: '#7A4A00',
  warningTint: '#FFE9B8',
  danger: '#B3132B',
  dangerTint: '#FDE7EA',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const dark = {
  accent: '#FF8F6B',
  onAccent: '#2A0C02',
  tint: '#3B2018',
  ground: '#121213',
  card: '#1F1F22',
  sunken: '#2D2D31',
  line: '#36363B',
  outline: '#85848C',
  text: '#F4F3F5',
  muted: '#ADACB5',
  positive: '#74D69A',
  positiveTint: '#153222',
  warning: '#FFCB66',
  warningTint: '#3D2D0A',
  danger: '#FF94A1',
  dangerTint: '#42171D',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

// Over a picture the scheme does not matter: these must stand out from anything.
export const overlay = {
  ground: '#0B0B0C',
  glass: 'rgba(20, 20, 22, 0.82)',
  text: '#FFFFFF',
  chip: light.accent,
  guess: '#FFC94D',
  onGuess: '#2E1D00',
};
