import {doc} from 'firebase/firestore';
import {userSchema} from '../../../domain/schemas/user';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';

export const {useWatchUserQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchUser: build.query(
      defineDocumentListener(userSchema, (firestore, userId: string) =>
        doc(firestore, 'users', userId),
      ),
    ),
  }),
});
