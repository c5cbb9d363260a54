import type {CallableInput} from '../../../domain/callables';
import {getUserLocale} from '../../../domain/localization/locale';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getUserEmailRef, getUserRef, loadUser} from '../data/users';
import {queueMail} from '../mail/outbox';
import {redeemEmailCode} from './redeemEmailCode';

export async function confirmEmailChange(
  dependencies: Dependencies,
  userId: string,
  submission: CallableInput<'confirmEmailChange'>,
): Promise<void> {
  const {firestore} = dependencies;
  const {email, requestId} = submission;
  const emailRef = getUserEmailRef(firestore, email);
  await redeemEmailCode(dependencies, {email, userId}, submission);

  await runTransaction(firestore, async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    if (user.email === email) {
      return;
    }
    if ((await transaction.get(emailRef)).exists) {
      throw createRequestError(
        'email_in_use',
        `Email ${email} belongs to another user`,
      );
    }
    transaction.delete(getUserEmailRef(firestore, user.email));
    transaction.create(emailRef, {userId});
    transaction.update(getUserRef(firestore, userId), {email});
    queueMail(transaction, dependencies, {
      id: deriveDocumentId('emailChange', userId, requestId),
      userId,
      message: createChangeMessage(user, email),
    });
  });
}

function createChangeMessage(user: User, newEmail: string): MailMessage {
  const {t, language} = getUserLocale(user);
  return {
    to: user.email,
    language,
    subject: t('messages.emailChanged.subject'),
    heading: t('messages.emailChanged.heading'),
    paragraphs: [
      t('messages.greeting', {name: user.name}),
      t('messages.emailChanged.body', {email: newEmail}),
      t('messages.emailChanged.warning'),
    ],
  };
}
