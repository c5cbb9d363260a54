import {type ParsedMail, simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';
import type {ReceivedMail} from './inbox';
import {testAddresses} from './testAddresses';

/** With `lost_reply` the message is delivered and the client still gets an error. */
type SmtpFault =
  | 'unavailable'
  | 'invalid_login'
  | 'unknown_recipient'
  | 'rejected_content'
  | 'lost_reply';

export async function startSmtpServer() {
  const messages: ParsedMail[] = [];
  const faultsBySessionId = new Map<string, SmtpFault | null>();
  let selectFault: () => SmtpFault | null = () => null;

  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, reply) {
      const fault = selectFault();
      faultsBySessionId.set(session.id, fault);
      reply(fault === 'unavailable' ? createSmtpError(421) : null);
    },
    onAuth({username}, session, reply) {
      const fault = faultsBySessionId.get(session.id);
      reply(fault === 'invalid_login' ? createSmtpError(535) : null, {
        user: username,
      });
    },
    onRcptTo(_address, session, reply) {
      const fault = faultsBySessionId.get(session.id);
      reply(fault === 'unknown_recipient' ? createSmtpError(550) : null);
    },
    async onData(stream, session, reply) {
      const message = await simpleParser(stream);
      const fault = faultsBySessionId.get(session.id);
      if (fault === 'rejected_content') {
        reply(createSmtpError(554));
        return;
      }
      messages.push(message);
      reply(fault === 'lost_reply' ? createSmtpError(451) : null);
    },
  });
  const listener = server.listen(0, testAddresses.host);
  await once(listener, 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    messages,
    readMail: async (): Promise<ReceivedMail[]> =>
      messages.map(({to, subject = '', text = '', html, attachments}) => ({
        to: [to].flat()[0]?.text ?? '',
        subject,
        text,
        html: html || '',
        attachments,
      })),
    /** A function is called once for each connection. */
    setFault(fault: SmtpFault | null | typeof selectFault) {
      selectFault = typeof fault === 'function' ? fault : () => fault;
    },
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}

function createSmtpError(responseCode: number) {
  return Object.assign(new Error('Injected fault'), {responseCode});
}
