import {createOfflineStore} from '../../../../tests/support/app/offlineStore';
import {callFunction} from '../../api/requests';
import {userDataCleared} from '../../persistence';
import {queuePhoto, uploadQueuedPhoto} from './photoQueue';
import {selectQueuedPhotos} from './photoQueueSlice';

jest.mock('../../api/requests');

const PHOTO = {photoId: 'photo-1', jpegBase64: '/9j/4AAQ'};
const QUEUED_PHOTO = {photoId: 'photo-1', kind: 'ride_end'} as const;

async function createStoreWithPhoto() {
  const {store, services} = await createOfflineStore();
  await store.dispatch(queuePhoto('ride_end', PHOTO));
  return {
    dispatch: store.dispatch,
    readQueue: async () => ({
      photos: selectQueuedPhotos(store.getState()),
      storedJpeg: await services.storage.getItem('photo:photo-1'),
    }),
  };
}

it('queues a photo once, with its JPEG outside the store', async () => {
  const {dispatch, readQueue} = await createStoreWithPhoto();

  await dispatch(queuePhoto('ride_end', PHOTO));

  expect(await readQueue()).toEqual({
    photos: [QUEUED_PHOTO],
    storedJpeg: '/9j/4AAQ',
  });
});

it('removes a photo after its upload', async () => {
  const {dispatch, readQueue} = await createStoreWithPhoto();

  await dispatch(uploadQueuedPhoto(QUEUED_PHOTO));

  expect(await readQueue()).toEqual({photos: [], storedJpeg: null});
});

it.each(['no_reply', 'rate_limited'])(
  'keeps a photo after %s',
  async reason => {
    const {dispatch, readQueue} = await createStoreWithPhoto();
    jest.mocked(callFunction).mockRejectedValueOnce({reason});

    await dispatch(uploadQueuedPhoto(QUEUED_PHOTO));

    expect(await readQueue()).toEqual({
      photos: [QUEUED_PHOTO],
      storedJpeg: '/9j/4AAQ',
    });
  },
);

it('removes a photo after photo_invalid', async () => {
  const {dispatch, readQueue} = await createStoreWithPhoto();
  jest.mocked(callFunction).mockRejectedValueOnce({reason: 'photo_invalid'});

  await dispatch(uploadQueuedPhoto(QUEUED_PHOTO));

  expect(await readQueue()).toEqual({photos: [], storedJpeg: null});
});

it('removes every photo on userDataCleared', async () => {
  const {dispatch, readQueue} = await createStoreWithPhoto();

  dispatch(userDataCleared());

  expect(await readQueue()).toEqual({photos: [], storedJpeg: null});
});
