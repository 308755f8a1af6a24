import { darkColors, lightColors } from './colors';

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BODY_TEXTS = ['textPrimary', 'textSecondary', 'textTertiary'];
const ALL_TEXTS = [...BODY_TEXTS, 'brandText', 'accentText', 'dangerText'];
const TEXTS_BY_BACKGROUND = {
  background: ALL_TEXTS,
  surface: ALL_TEXTS,
  verseSurface: ALL_TEXTS,
  controlTrack: BODY_TEXTS,
  controlThumb: ['textPrimary'],
  brandSurface: [...BODY_TEXTS, 'brandText'],
  accentSurface: [...BODY_TEXTS, 'accentText'],
  dangerSurface: [...BODY_TEXTS, 'dangerText'],
  brand: ['onBrand'],
  danger: ['onBrand'],
  accent: ['onAccent'],
  searchHighlight: ['onAccent'],
  cream: ['onAccent', 'brandEdge'],
  nightRaised: ['onNight', 'onNightMuted', 'accent', 'successOnNight'],
};

const pairs = Object.entries(TEXTS_BY_BACKGROUND).flatMap(([background, texts]) =>
  texts.map(text => [text, background]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(pairs)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
