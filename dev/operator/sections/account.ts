import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {formatInstant} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {idSchema, textSchema} from '../../../domain/schemas/common';
import type {IdCheck} from '../../../domain/schemas/idCheck';
import {getIdChecksRef, loadUser} from '../../../functions/src/data/users';
import type {OperatorForm, OperatorSection} from '../operatorSection';

const MAX_FORM_COUNT = 20;

const approvalSchema = z.object({userId: idSchema});
const rejectionSchema = approvalSchema.extend({
  rejectionReason: textSchema.min(1, 'Give the rider a reason.'),
});

const idCheckSection: OperatorSection = {
  id: 'id-checks',
  title: 'ID checks',

  async loadForms({firestore}) {
    const {docs} = await getIdChecksRef(firestore)
      .where('state', '==', 'pending')
      .limit(MAX_FORM_COUNT)
      .get();
    return Promise.all(
      docs.map(check => loadReviewForm(firestore, check.data())),
    );
  },

  actions: {
    verifyId({firestore}, fields) {
      const {userId} = approvalSchema.parse(fields);
      return getIdChecksRef(firestore).doc(userId).update({state: 'verified'});
    },
    rejectId({firestore}, fields) {
      const {userId, rejectionReason} = rejectionSchema.parse(fields);
      return getIdChecksRef(firestore)
        .doc(userId)
        .update({state: 'rejected', rejectionReason});
    },
  },
};

async function loadReviewForm(
  firestore: Firestore,
  {userId, frontUrl, selfieUrl, submittedAt}: IdCheck,
): Promise<OperatorForm> {
  const user = await loadUser(firestore, userId);
  const photos = await Promise.all(
    [frontUrl, selfieUrl]
      .filter(path => path !== null)
      .map(path => firestore.doc(path).get()),
  );
  return {
    title: user.name,
    details: [
      user.email,
      `Submitted ${formatInstant(DEFAULT_LOCALE, submittedAt, 'dateTime')}`,
    ],
    jpegImages: photos.map(photo => photo.get('jpeg')),
    fields: [
      {kind: 'hidden', name: 'userId', value: userId},
      {kind: 'text', name: 'rejectionReason', label: 'Reason, if rejected'},
    ],
    buttons: [
      {action: 'rejectId', label: 'Reject'},
      {action: 'verifyId', label: 'Verify'},
    ],
  };
}

export const accountSections = [idCheckSection];
