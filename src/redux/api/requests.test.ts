import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {baseApi} from './baseApi';
import {defineRequestEndpoint} from './requests';

const {endpoints} = baseApi.injectEndpoints({
  endpoints: build => ({
    sendUnansweredRequest: build.query(
      defineRequestEndpoint(() => new Promise<null>(() => {})),
    ),
  }),
});

it('fails a request with no_reply after 30 s', async () => {
  const {store} = await createOfflineStore();
  jest.useFakeTimers();

  const result = store.dispatch(endpoints.sendUnansweredRequest.initiate());
  await jest.advanceTimersByTimeAsync(30_000);

  expect((await result).error).toEqual({reason: 'no_reply'});
});
