import {
  type ImagePickerResponse,
  launchCamera,
} from 'react-native-image-picker';
import {createNativeCamera} from './camera';

jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));

function capturePhotoWithResponse(response: ImagePickerResponse) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  return createNativeCamera().capturePhoto('front');
}

it('requests the bytes of a resized photo from the given lens', async () => {
  await capturePhotoWithResponse({didCancel: true});

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({
      cameraType: 'front',
      maxWidth: 1280,
      maxHeight: 1280,
      quality: 0.6,
      includeBase64: true,
    }),
  );
});

it('returns the captured bytes', async () => {
  expect(await capturePhotoWithResponse({assets: [{base64: '/9j/'}]})).toEqual({
    kind: 'captured',
    jpegBase64: '/9j/',
  });
});

it('reports a cancelled capture', async () => {
  expect(await capturePhotoWithResponse({didCancel: true})).toEqual({
    kind: 'cancelled',
  });
});

it('fails when the library returns an error code', async () => {
  expect(
    await capturePhotoWithResponse({errorCode: 'camera_unavailable'}),
  ).toEqual({
    kind: 'failed',
  });
});
