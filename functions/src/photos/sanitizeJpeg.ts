import type Sharp from 'sharp';
import {MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS} from '../../../domain/limits';
import {createRequestError} from '../core/requestError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Bounds the memory that decoding takes: a small file can declare huge dimensions. */
const MAX_INPUT_PIXELS = 25_000_000;
/** Re-encoding can enlarge a noisy photo; the first quality whose output fits is used. */
const OUTPUT_QUALITIES = [75, 50, 25];

/** Re-encodes `jpeg` without metadata. The EXIF orientation is applied to the pixels. */
export async function sanitizeJpeg(jpeg: Buffer): Promise<Buffer> {
  if (jpeg.length > MAX_PHOTO_BYTES) {
    throw createSizeError();
  }
  // Checked first, so that sharp's decoders for other formats never receive input.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createRequestError('photo_invalid', 'jpegBase64 is not a JPEG');
  }

  // All functions share one bundle, so a static import would load libvips at each one's cold start.
  const sharp: typeof Sharp = require('sharp');
  const image = sharp(jpeg, {limitInputPixels: MAX_INPUT_PIXELS})
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    });
  for (const quality of OUTPUT_QUALITIES) {
    const output = await image
      .jpeg({quality})
      .toBuffer()
      .catch(() => {
        throw createRequestError('photo_invalid', 'Decoding jpegBase64 failed');
      });
    if (output.length <= MAX_PHOTO_BYTES) {
      return output;
    }
  }
  throw createSizeError();
}

function createSizeError() {
  return createRequestError(
    'photo_too_large',
    `The photo exceeds ${MAX_PHOTO_BYTES} bytes`,
  );
}
