import {baseApi} from './baseApi';
import {defineCallableEndpoint} from './requests';

export const {useUploadPhotoMutation} = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation(defineCallableEndpoint('uploadPhoto')),
  }),
});
