/** Colours that are the same in both themes: the brand, and everything drawn on artwork. */
const constantColors = {
  brand: '#2A7D4F',
  brandEdge: '#1A5C3A',
  brandOutline: '#2A7D4F99',
  onBrand: '#FFFFFF',
  accent: '#E9C468',
  accentEdge: '#B8933A',
  accentGlow: '#E9C4681A',
  onAccent: '#0F1C2E',
  danger: '#B91C1C',
  dangerEdge: '#7F1414',
  searchHighlight: '#FDE68A',
  verseOutline: '#C4A84C66',
  night: '#0F1B2A',
  nightRaised: '#243850',
  nightSurface: '#0F1B2AB8',
  nightControl: '#FFFFFF24',
  nightOutline: '#FFFFFF38',
  onNight: '#FFFFFF',
  onNightMuted: '#D5DCE6',
  successOnNight: '#6FD19C',
  north: '#F39B8F',
  cream: '#FFFBF0',
  coverText: '#FFF1C2',
  backdrop: '#000000',
  shadow: '#0F1C2E12',
  transparent: '#00000000',
};

export const lightColors = {
  ...constantColors,
  background: '#F2F4F8',
  surface: '#FFFFFF',
  verseSurface: '#FFFBF0',
  controlTrack: '#E5E7EB',
  controlThumb: '#FFFFFF',
  outline: '#E5E7EB',
  outlineStrong: '#D1D5DB',
  textPrimary: '#0F1C2E',
  textSecondary: '#374151',
  textTertiary: '#5F6775',
  brandText: '#1B6E42',
  brandSurface: '#E8F5EE',
  accentText: '#8A5F08',
  accentSurface: '#FDF3D7',
  dangerText: '#B91C1C',
  dangerSurface: '#FEF2F2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...constantColors,
  background: '#0D1B2A',
  surface: '#16273B',
  verseSurface: '#122134',
  controlTrack: '#1B2E45',
  controlThumb: '#364B66',
  outline: '#24374F',
  outlineStrong: '#364B66',
  textPrimary: '#F1F3F6',
  textSecondary: '#CBD3DF',
  textTertiary: '#9AA7B9',
  brandText: '#6FD19C',
  brandSurface: '#173A31',
  accentText: '#E9C468',
  accentSurface: '#37362E',
  dangerText: '#F39B8F',
  dangerSurface: '#3A1D24',
};

export const nightGradient = {
  colors: ['#0F1B2A', '#122134', '#172A42', '#243850', '#545345', '#6A6040'],
  locations: [0, 0.22, 0.45, 0.68, 0.88, 1],
} as const;

export const statusBarGradient = {
  colors: ['#0F1B2A', '#0F1B2AD9', '#0F1B2A00'],
  locations: [0, 0.65, 1],
} as const;

export const panelGradients = {
  green: ['#2A8C5A', '#0D3B26'],
  /** Dark enough for small text. */
  deepGreen: ['#1B6E42', '#0D3B26'],
  navy: ['#2F4B70', '#0F1B2A'],
  gold: ['#A9822F', '#513424'],
} as const;

export type PanelGradient = keyof typeof panelGradients;
