import {confirmEmailChange} from '../../../functions/src/auth/confirmEmailChange';
import {requestEmailChange} from '../../../functions/src/auth/requestEmailChange';
import {
  findUserIdByEmail,
  getUserRef,
  loadUser,
} from '../../../functions/src/data/users';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {getIncorrectCode} from '../../support/server/emailCode';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {getLastCode, requestCode, submitCode} from './signIn';

const server = setUpServer();
const NEW_EMAIL = 'new@example.com';

beforeEach(() => seedUser(server, {id: 'rider'}));

async function requestChange(email = NEW_EMAIL) {
  await requestEmailChange(server.dependencies, 'rider', {email});
  return getLastCode(server);
}

function confirmChange(code: string) {
  return confirmEmailChange(server.dependencies, 'rider', {
    email: NEW_EMAIL,
    code,
    requestId: 'request',
  });
}

it('replaces the user email and its userEmails mapping', async () => {
  await confirmChange(await requestChange());

  expect((await loadUser(server.firestore, 'rider')).email).toBe(NEW_EMAIL);
  expect(await findUserIdByEmail(server.firestore, NEW_EMAIL)).toBe('rider');
  expect(
    await findUserIdByEmail(server.firestore, 'rider@example.com'),
  ).toBeNull();
});

it('sends the code to the new address and one mail to the old address', async () => {
  const code = await requestChange();
  await confirmChange(code);
  await retryPendingMail(server.dependencies);

  await confirmChange(code);
  await retryPendingMail(server.dependencies);

  expect(server.smtp.messages).toMatchObject([
    {to: {text: NEW_EMAIL}},
    {
      to: {text: 'rider@example.com'},
      subject: 'Your Anyspoke email address was changed',
    },
  ]);
});

it('escapes markup and line breaks of the name in the mail', async () => {
  await getUserRef(server.firestore, 'rider').update({
    name: '<b>Rider</b>\r\nBcc: other@example.com',
  });
  await confirmChange(await requestChange());

  await retryPendingMail(server.dependencies);

  const mail = server.smtp.messages[1];
  expect(mail.html).toContain(
    '&lt;b&gt;Rider&lt;/b&gt;<br>Bcc: other@example.com',
  );
  expect(mail.headers.has('bcc')).toBe(false);
});

it('keeps the old address after an incorrect code', async () => {
  await expectRefusal(
    confirmChange(getIncorrectCode(await requestChange())),
    'code_incorrect',
  );

  expect((await loadUser(server.firestore, 'rider')).email).toBe(
    'rider@example.com',
  );
});

it('refuses an address in use only once its code has been entered', async () => {
  await seedUser(server, {id: 'other', email: NEW_EMAIL});

  await expectRefusal(confirmChange(await requestChange()), 'email_in_use');
});

it('refuses the current address', async () => {
  await expectRefusal(requestChange('rider@example.com'), 'email_unchanged');
});

it('does not accept a sign-in code', async () => {
  const code = await requestCode(server, {email: NEW_EMAIL});

  await expectRefusal(confirmChange(code), 'code_expired');
});

it('sends a code that cannot sign in', async () => {
  const code = await requestChange();

  await expectRefusal(
    submitCode(server, code, {email: NEW_EMAIL}),
    'code_expired',
  );
});
