import type {BikeType} from '../../domain/schemas/fleet';
import {
  PIN_SIZE,
  type PinAppearance,
} from '../../src/assets/markers/pinVariant';
import {colors, mapColors} from '../../src/constants/theme';
import type {PinTone} from '../../src/services/mapView';

const OUTLINE_PATH = 'M26 54.5 19.5 44.9A19 19 0 1 1 32.5 44.9Z';

/** The shapes of BikeTypeIcon, on its 30 × 24 grid. */
const BIKE_TYPE_GLYPHS: Record<BikeType, string> = {
  bike: `
    <circle cx="6" cy="16" r="5"/><circle cx="24" cy="16" r="5"/>
    <path d="M6 16h8l7.5-8M14 16 10 6M8 6h4.5M24 16 20 3h3.5"/>`,
  ebike: `
    <circle cx="5.5" cy="17" r="4.5"/><circle cx="24.5" cy="17" r="4.5"/>
    <path d="M24.5 17 22.5 5H26"/>
    <path d="M16 1.5 9.5 10H14l-.5 7L20 7.5h-4.5z" fill="currentColor" stroke-width="1.2"/>`,
  cargo: `
    <circle cx="5.5" cy="16.5" r="4.5"/><circle cx="25.5" cy="18" r="3"/>
    <path d="M5.5 16.5H19M11.5 16.5 8 7M6 7h4M15 8V3h-3"/>
    <path d="M15 8h13l-2.5 4.5H16z" fill="currentColor"/>`,
};

/** A badge repeats the tone, so that colour is not its only signal. */
const TONE_BADGE_GLYPHS: Record<PinTone, string | null> = {
  available: null,
  lowBattery: `
    <rect x="-5" y="-2.8" width="8.6" height="5.6" rx="1" stroke-width="1.2"/>
    <path d="M5.2-0.8V0.8M-2.9-0.9V0.9" stroke-width="1.4"/>`,
  reserved: '<path d="M0-4V0L3 2"/>',
  unavailable: '<path d="M-2.8-2.8 2.8 2.8M2.8-2.8-2.8 2.8"/>',
  stale: '<path d="M-2.3-2A2.3 2.3 0 1 1 1 0Q0 0.5 0 1.4M0 4V4.1"/>',
};

const PRIVATE_BADGE_GLYPH = `
  <path d="M-2-0.5V-2A2 2 0 0 1 2-2V-0.5" stroke-width="1.4"/>
  <rect x="-3.5" y="-1" width="7" height="5.2" rx="1" fill="currentColor" stroke="none"/>`;

const RIDER_GLYPH = `
  <circle cx="15" cy="7" r="5.5" fill="currentColor" stroke="none"/>
  <path d="M6 23a9 8 0 0 1 18 0Z" fill="currentColor"/>`;

export function drawPin(appearance: PinAppearance): string {
  if (appearance.kind === 'rider') {
    return drawDocument([drawBody(mapColors.rider, RIDER_GLYPH)]);
  }
  const {bikeType, tone, isPrivate} = appearance;
  const toneGlyph = TONE_BADGE_GLYPHS[tone];
  return drawDocument([
    drawBody(mapColors.pin[tone], BIKE_TYPE_GLYPHS[bikeType]),
    isPrivate ? drawBadge(9, PRIVATE_BADGE_GLYPH) : '',
    toneGlyph ? drawBadge(43, toneGlyph) : '',
  ]);
}

function drawDocument(layers: string[]): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PIN_SIZE.width}" height="${PIN_SIZE.height}"
      fill="none" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">
      ${layers.join('')}
    </svg>`;
}

function drawBody(fillColor: string, glyph: string): string {
  return `
    <g color="${colors.onPrimary}" stroke="currentColor">
      <path d="${OUTLINE_PATH}" fill="${fillColor}" stroke-width="2"/>
      <g transform="translate(12.5 15) scale(0.9)">${glyph}</g>
    </g>`;
}

function drawBadge(centerX: number, glyph: string): string {
  return `
    <g transform="translate(${centerX} 10)" color="${colors.text}" stroke="currentColor">
      <circle r="8" fill="${colors.background}" stroke-width="1.4"/>${glyph}
    </g>`;
}
