import {doc} from 'firebase/firestore';
import {idCheckSchema} from '../../../domain/schemas/idCheck';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';
import {defineCallableEndpoint} from './requests';

export const {
  useSignAgreementMutation,
  useCompleteSafetyWalkthroughMutation,
  useSubmitIdCheckMutation,
  useWatchIdCheckQuery,
  useDeleteAccountMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    signAgreement: build.mutation(defineCallableEndpoint('signAgreement')),
    completeSafetyWalkthrough: build.mutation(
      defineCallableEndpoint('completeSafetyWalkthrough'),
    ),
    submitIdCheck: build.mutation(defineCallableEndpoint('submitIdCheck')),
    watchIdCheck: build.query(
      defineDocumentListener(idCheckSchema, (firestore, userId: string) =>
        doc(firestore, 'idChecks', userId),
      ),
    ),
    deleteAccount: build.mutation(defineCallableEndpoint('deleteAccount')),
  }),
});
