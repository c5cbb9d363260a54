import {baseApi} from './baseApi';
import {defineCallableEndpoint} from './requests';

export const {useSignAgreementMutation} = baseApi.injectEndpoints({
  endpoints: build => ({
    signAgreement: build.mutation(defineCallableEndpoint('signAgreement')),
  }),
});
