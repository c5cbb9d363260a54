import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {bikeTypeSchema} from '../../domain/schemas/fleet';
import {
  getPinImageName,
  PIN_SIZE,
  type PinAppearance,
} from '../../src/assets/markers/pinVariant';
import type {PinTone} from '../../src/services/mapView';
import {drawIcon, drawMonochromeIcon} from './iconArtwork';
import {drawPin} from './pinArtwork';

// Renders the map pins, app icons and launch images. Run from the repository root.

const PIN_DIRECTORY = 'src/assets/markers/images';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Anyspoke/Images.xcassets';

const PIN_TONES: PinTone[] = [
  'available',
  'lowBattery',
  'reserved',
  'unavailable',
  'stale',
];
const SCALES_BY_SUFFIX = {'': 1, '@2x': 2, '@3x': 3};
const SCALES_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    widthDp: 48,
    svg: drawIcon('circle', 0.68),
  },
  // A launcher may mask everything outside the central 66 dp of an adaptive icon.
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    widthDp: 108,
    svg: drawIcon('none', 0.5),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    widthDp: 108,
    svg: drawMonochromeIcon(0.5),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    widthDp: 24,
    svg: drawMonochromeIcon(0.96),
  },
  // Android 12 masks the launch image to a circle of 192 dp.
  {
    type: 'drawable',
    name: 'launch_logo',
    widthDp: 288,
    svg: drawIcon('none', 0.42),
  },
];

function rasterizeSvg(svg: string, widthPixels: number): Sharp {
  return sharp(Buffer.from(svg.trim())).resize({width: widthPixels});
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(path);
}

function listPinAppearances(): PinAppearance[] {
  const bikeAppearances = bikeTypeSchema.options.flatMap(bikeType =>
    PIN_TONES.flatMap(tone =>
      [false, true].map(isPrivate => ({
        kind: 'bike' as const,
        bikeType,
        tone,
        isPrivate,
      })),
    ),
  );
  return [...bikeAppearances, {kind: 'rider'}];
}

async function writeScaledPngs(
  basePath: string,
  svg: string,
  widthPoints: number,
): Promise<void> {
  for (const [suffix, scale] of Object.entries(SCALES_BY_SUFFIX)) {
    await writePng(
      `${basePath}${suffix}.png`,
      rasterizeSvg(svg, widthPoints * scale),
    );
  }
}

async function generatePins(): Promise<void> {
  for (const appearance of listPinAppearances()) {
    await writeScaledPngs(
      `${PIN_DIRECTORY}/${getPinImageName(appearance)}`,
      drawPin(appearance),
      PIN_SIZE.width,
    );
  }
}

async function generateAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(SCALES_BY_DENSITY)) {
    for (const {type, name, widthDp, svg} of ANDROID_IMAGES) {
      await writePng(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        rasterizeSvg(svg, widthDp * scale),
      );
    }
  }
}

async function generateIosImages(): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  await writePng(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    rasterizeSvg(drawIcon('square', 0.72), 1024).removeAlpha(),
  );
  await writeScaledPngs(
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo`,
    drawIcon('none', 1),
    120,
  );
}

Promise.all([generatePins(), generateAndroidImages(), generateIosImages()]);
