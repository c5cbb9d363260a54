import {baseApi} from './baseApi';
import {defineCallableEndpoint} from './requests';

export const {useSignAgreementMutation, useCompleteSafetyWalkthroughMutation} =
  baseApi.injectEndpoints({
    endpoints: build => ({
      signAgreement: build.mutation(defineCallableEndpoint('signAgreement')),
      completeSafetyWalkthrough: build.mutation(
        defineCallableEndpoint('completeSafetyWalkthrough'),
      ),
    }),
  });
