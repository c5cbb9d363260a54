import type {BikeType} from '../../domain/schemas/fleet';
import {
  PIN_SIZE,
  type PinAppearance,
} from '../../src/assets/markers/pinVariant';
import {colors, mapColors} from '../../src/constants/theme';
import type {PinTone} from '../../src/services/mapView';

const OUTLINE_PATH = 'M26 54.5 19.5 44.9A19 19 0 1 1 32.5 44.9Z';

// Glyphs are drawn around the origin, in `currentColor`.
const BICYCLE_GLYPH = `
  <circle cx="-8" cy="4" r="4.8"/><circle cx="8" cy="4" r="4.8"/>
  <path d="M-8 4-3.8-3H5.4L-1 4ZM-1 4-4.9-5.8M-7-5.8H-3M8 4 4-7H7"/>`;

const BIKE_TYPE_GLYPHS: Record<BikeType, string> = {
  bike: BICYCLE_GLYPH,
  ebike: `
    <g transform="translate(0 4.5) scale(0.84)">${BICYCLE_GLYPH}</g>
    <path d="M0.5-15.5-6-7.5H-1.8L-2.6-2.5 4-10.5H-0.3Z" fill="currentColor" stroke-width="0.6"/>`,
  cargo: `
    <circle cx="-9.5" cy="4.5" r="4.4"/><circle cx="10" cy="5.8" r="3.1"/>
    <path d="M-9.5 4.5-7-2M-4 4.5-8.2-5M-10.3-5H-6.5M-9.5 4.5H6.5M-1.5 4.5V-8H-4"/>
    <path d="M1.5-6H13L10.5 1.5H1.5Z" fill="currentColor" stroke-width="1"/>`,
};

/** A badge repeats the tone, so that colour is not its only signal. */
const TONE_BADGE_GLYPHS: Record<PinTone, string | null> = {
  available: null,
  reserved: '<path d="M0-4V0L3 2"/>',
  unavailable: '<path d="M-2.8-2.8 2.8 2.8M2.8-2.8-2.8 2.8"/>',
  stale: '<path d="M-2.3-2A2.3 2.3 0 1 1 1 0Q0 0.5 0 1.4M0 4V4.1"/>',
};

const PRIVATE_BADGE_GLYPH = `
  <path d="M-2-0.5V-2A2 2 0 0 1 2-2V-0.5" stroke-width="1.4"/>
  <rect x="-3.5" y="-1" width="7" height="5.2" rx="1" fill="currentColor" stroke="none"/>`;

const RIDER_GLYPH = `
  <circle cy="-5" r="5" fill="currentColor" stroke="none"/>
  <path d="M-8 9A8 7 0 0 1 8 9Z" fill="currentColor"/>`;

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
      <g transform="translate(26 26)">${glyph}</g>
    </g>`;
}

function drawBadge(centerX: number, glyph: string): string {
  return `
    <g transform="translate(${centerX} 10)" color="${colors.text}" stroke="currentColor">
      <circle r="8" fill="${colors.background}" stroke-width="1.4"/>${glyph}
    </g>`;
}
