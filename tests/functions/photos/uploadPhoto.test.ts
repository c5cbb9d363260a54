import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import type {PhotoKind} from '../../../domain/schemas/photo';
import {consumeRateLimit} from '../../../functions/src/core/rateLimit';
import {runTransaction} from '../../../functions/src/core/transaction';
import {
  erasePhotos,
  getPhotoRef,
  loadUploadedPhotoPath,
} from '../../../functions/src/data/photos';
import {uploadPhoto} from '../../../functions/src/photos/uploadPhoto';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(async () => {
  await seedUser(server, {id: 'rider', email: 'rider@example.com'});
  await seedUser(server, {id: 'other', email: 'other@example.com'});
});

function createImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}

function createJpeg(width?: number, height?: number) {
  return createImage(width, height).jpeg().toBuffer();
}

/** Decoders ignore the bytes after a JPEG's end marker. */
async function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([await createJpeg()], byteCount);
}

function uploadBytes(
  bytes: Buffer,
  {
    userId = 'rider',
    photoId = 'photo-1',
    kind = 'ride_start' as PhotoKind,
  } = {},
) {
  return uploadPhoto(server.dependencies, userId, {
    photoId,
    kind,
    jpegBase64: bytes.toString('base64'),
  });
}

async function loadStoredPhoto(userId = 'rider') {
  return (await getPhotoRef(server.firestore, userId, 'photo-1').get()).data();
}

async function loadStoredMetadata(userId?: string) {
  return sharp((await loadStoredPhoto(userId))?.jpeg).metadata();
}

function recordUploads(uploadCount: number) {
  return runTransaction(server.firestore, async transaction => {
    await consumeRateLimit(
      transaction,
      server.dependencies,
      'photos',
      'rider',
      uploadCount,
    );
  });
}

describe('content', () => {
  it('removes the EXIF data, which holds the GPS position', async () => {
    const jpeg = await createImage()
      .withExif({
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100'},
      })
      .jpeg()
      .toBuffer();

    await uploadBytes(jpeg);

    expect(await sharp(jpeg).metadata()).toHaveProperty('exif');
    expect(await loadStoredMetadata()).not.toHaveProperty('exif');
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const image = createImage(40, 30).withMetadata({orientation: 6});

    await uploadBytes(await image.jpeg().toBuffer());

    expect(await loadStoredMetadata()).toMatchObject({width: 30, height: 40});
  });

  it('scales a photo down to 1,280 pixels', async () => {
    await uploadBytes(await createJpeg(4000, 3000));

    expect(await loadStoredMetadata()).toMatchObject({
      width: 1280,
      height: 960,
    });
  });

  it('keeps a noisy photo within 700,000 bytes after re-encoding', async () => {
    const raw = {width: 1280, height: 1280, channels: 3} as const;
    const image = sharp(randomBytes(1280 * 1280 * 3), {raw});

    await uploadBytes(await image.jpeg({quality: 50}).toBuffer());

    expect((await loadStoredMetadata()).size).toBeLessThanOrEqual(700_000);
  });

  it.each([
    ['no bytes', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not a photo')],
    ['a PNG', () => createImage().png().toBuffer()],
    [
      'a truncated JPEG',
      async () => (await createJpeg(800, 600)).subarray(0, 900),
    ],
    ['a JPEG of 36 megapixels', () => createJpeg(6000, 6000)],
  ])('refuses %s', async (_description, createBytes) => {
    await expectRefusal(uploadBytes(await createBytes()), 'photo_invalid');
  });
});

describe('limits', () => {
  it('accepts 700,000 bytes', async () => {
    await uploadBytes(await createPaddedJpeg(700_000));

    expect(await loadStoredPhoto()).toMatchObject({
      userId: 'rider',
      kind: 'ride_start',
    });
  });

  it('refuses 700,001 bytes', async () => {
    await expectRefusal(
      uploadBytes(await createPaddedJpeg(700_001)),
      'photo_too_large',
    );
  });

  it('refuses the 61st photo in an hour', async () => {
    await recordUploads(59);
    await uploadBytes(await createJpeg());

    await expectRefusal(
      uploadBytes(await createJpeg(), {photoId: 'photo-2'}),
      'rate_limited',
    );
  });

  it('accepts a repeated photoId at the rate limit', async () => {
    await recordUploads(59);
    await uploadBytes(await createJpeg());

    await expect(uploadBytes(await createJpeg())).resolves.toBeUndefined();
  });

  it('refuses a photo of a deleted account', async () => {
    await expectRefusal(
      uploadBytes(await createJpeg(), {userId: 'deleted'}),
      'account_not_found',
    );
  });
});

describe('photoId', () => {
  it('keeps the first photo when it is repeated', async () => {
    await uploadBytes(await createJpeg(40, 30));
    await uploadBytes(await createJpeg(80, 60));

    expect((await loadStoredMetadata()).width).toBe(40);
  });

  it('is scoped to its user', async () => {
    await uploadBytes(await createJpeg(40, 30));
    await uploadBytes(await createJpeg(80, 60), {userId: 'other'});

    expect((await loadStoredMetadata('rider')).width).toBe(40);
    expect((await loadStoredMetadata('other')).width).toBe(80);
  });

  it.each([
    ['another user', 'other', 'problem'],
    ['another kind', 'rider', 'id_front'],
  ] as const)('names no photo for %s', async (_description, userId, kind) => {
    await uploadBytes(await createJpeg(), {kind: 'problem'});

    await expectRefusal(
      loadUploadedPhotoPath(server.firestore, userId, 'photo-1', kind),
      'photo_not_found',
    );
  });
});

it.each([
  ['id_front', Date.parse('2027-05-11T08:00:00Z')],
  ['ride_end', undefined],
] as const)('sets deleteAt of a %s photo to %s', async (kind, expectedMs) => {
  await uploadBytes(await createJpeg(), {kind});

  expect((await loadStoredPhoto())?.deleteAt?.toMillis()).toBe(expectedMs);
});

it('erases the photos of one user only', async () => {
  await uploadBytes(await createJpeg(), {kind: 'id_front'});
  await uploadBytes(await createJpeg(), {userId: 'other'});

  await erasePhotos(server.dependencies, 'rider');

  expect(await loadStoredPhoto('rider')).toBeUndefined();
  expect(await loadStoredPhoto('other')).toBeDefined();
});
