import {readFileSync} from 'node:fs';
import {colors} from '../../src/constants/theme';

const CANVAS_SIZE = 100;

/** The logo without its background. The mark spans 0 to 100 on both axes. */
const LOGO_MARK = readFileSync('src/assets/logo.svg', 'utf8').replace(
  /<\/?svg[^>]*>|<rect[^>]*>/g,
  '',
);

const BACKGROUNDS = {
  none: '',
  square: `<rect width="100" height="100" fill="${colors.background}"/>`,
  circle: `<circle cx="50" cy="50" r="46" fill="${colors.background}"/>`,
};

/** `markScale` is the size of the mark as a fraction of the icon's size. */
export function drawIcon(
  background: keyof typeof BACKGROUNDS,
  markScale: number,
): string {
  return drawDocument(BACKGROUNDS[background] + drawMark(markScale));
}

/** For icons of which Android uses only the alpha channel: the dark parts become transparent. */
export function drawMonochromeIcon(markScale: number): string {
  const mask = drawMark(markScale)
    .replaceAll(colors.primary, 'white')
    .replaceAll(colors.background, 'black');
  return drawDocument(`
    <mask id="mark">${mask}</mask>
    <rect width="100" height="100" fill="white" mask="url(#mark)"/>`);
}

function drawMark(markScale: number): string {
  const offset = (CANVAS_SIZE * (1 - markScale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${markScale})">${LOGO_MARK}</g>`;
}

function drawDocument(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
}
