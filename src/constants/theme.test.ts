import {colors, mapColors, type ColorName} from './theme';

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background] as const),
  );
}

const DARK_BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  'surfaceSunken',
];
const ACCENTS: ColorName[] = ['primary', 'info', 'success', 'warning', 'error'];

describe('theme contrast', () => {
  it.each([
    ...combineColors(['text', 'textSecondary', ...ACCENTS], DARK_BACKGROUNDS),
    ...combineColors(
      ['text', 'primary'],
      [
        'surfaceRaised',
        'infoSurface',
        'successSurface',
        'warningSurface',
        'errorSurface',
      ],
    ),
    ...combineColors(['onPrimary'], ACCENTS),
    ...combineColors(
      ['panelText', 'panelTextSecondary', 'panelSuccess', 'panelError'],
      ['panel'],
    ),
    ['panelText', 'panelMuted'],
    ['info', 'infoSurface'],
    ['success', 'successSurface'],
    ['warning', 'warningSurface'],
    ['error', 'errorSurface'],
  ] as const)('%s text on %s meets WCAG AA', (foreground, background) => {
    expect(
      calculateContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(DARK_BACKGROUNDS)(
    'a control border on %s meets WCAG AA',
    background => {
      expect(
        calculateContrast(colors.border, colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  it.each([
    ['street', 'ground'],
    ['street', 'park'],
    ['street', 'water'],
    ['majorStreet', 'ground'],
  ] as const)(
    'the map colour %s on %s has a contrast of 3',
    (foreground, background) => {
      expect(
        calculateContrast(mapColors[foreground], mapColors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  it.each(Object.entries(mapColors.pin))(
    'the %s pin on the map meets WCAG AA',
    (_tone, pinColor) => {
      expect(
        calculateContrast(pinColor, mapColors.ground),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
