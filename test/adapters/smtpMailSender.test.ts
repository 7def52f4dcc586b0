import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { LOOPBACK_HOST } from '../../dev/backend/emulatorSettings';
import { startSmtpServer } from '../../dev/backend/smtpServer';
import { renderSignInMail } from '../../functions/src/auth/signInMail';
import { createSmtpMailSender, type SmtpSettings } from '../../functions/src/auth/smtpMailSender';
import { TEST_SITE_CONFIG } from '../support/createTestContext';

const MAIL = renderSignInMail({
  to: 'sam+work@example.com',
  code: '042917',
  siteConfig: TEST_SITE_CONFIG,
});

let closeServer: () => Promise<void>;
afterEach(() => closeServer());

function sendMail(port: number, settings: Partial<SmtpSettings> = {}): Promise<void> {
  const from = 'Tercet <sign-in@tercet.example>';
  const defaults = { host: LOOPBACK_HOST, port, from, requireTls: false };
  return createSmtpMailSender({ ...defaults, ...settings }).sendMail(MAIL);
}

describe('with the development server', () => {
  const onCode = jest.fn();
  let port: number;

  beforeEach(async () => {
    onCode.mockReset();
    ({ port, close: closeServer } = await startSmtpServer({ port: 0, onCode }));
  });

  it('delivers the recipient and the code', async () => {
    await sendMail(port);

    expect(onCode.mock.calls).toEqual([['sam+work@example.com', '042917']]);
  });

  it('sends nothing without TLS when requireTls is set', async () => {
    await expect(sendMail(port, { requireTls: true })).rejects.toMatchObject({ code: 'ETLS' });
    expect(onCode).not.toHaveBeenCalled();
  });

  it('rejects when the server is not listening', async () => {
    await closeServer();

    await expect(sendMail(port)).rejects.toThrow('ECONNREFUSED');
  });

  it('a second server on the same port rejects with EADDRINUSE', async () => {
    await expect(startSmtpServer({ port, onCode })).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });
});

describe('with a configured server', () => {
  let receivedMails: Email[];

  async function startServer(options: SMTPServerOptions = {}): Promise<number> {
    receivedMails = [];
    const server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      authOptional: true,
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, _session, callback) {
        receivedMails.push(await PostalMime.parse(await buffer(stream)));
        callback();
      },
      ...options,
    });
    // The server emits an error when the client aborts a TLS handshake.
    server.on('error', () => undefined);
    closeServer = () => new Promise((resolve) => server.close(resolve));
    const netServer = server.listen(0, LOOPBACK_HOST);
    await once(netServer, 'listening');
    return (netServer.address() as AddressInfo).port;
  }

  it('sends the sender, the subject, and a text and an HTML part', async () => {
    await sendMail(await startServer());

    expect(receivedMails).toMatchObject([
      {
        from: { name: 'Tercet', address: 'sign-in@tercet.example' },
        subject: MAIL.subject,
        text: expect.stringContaining('042917'),
        html: expect.stringContaining('</html>'),
      },
    ]);
  });

  it('authenticates with the user and the password', async () => {
    const onAuth = jest.fn((_auth, _session, callback) => callback(null, { user: 'mailer' }));

    await sendMail(await startServer({ onAuth }), { user: 'mailer', password: 'test-password' });

    expect(onAuth.mock.calls[0]?.[0]).toMatchObject({
      username: 'mailer',
      password: 'test-password',
    });
  });

  it('sends nothing to a server with an untrusted certificate', async () => {
    // With STARTTLS enabled, smtp-server presents its built-in self-signed certificate and warns of it.
    const warningSpy = jest.spyOn(console, 'error').mockImplementation();
    const port = await startServer({ disabledCommands: [] });
    warningSpy.mockRestore();

    await expect(sendMail(port, { requireTls: true })).rejects.toThrow('certificate');
    expect(receivedMails).toEqual([]);
  });

  it('rejects when the server refuses the recipient', async () => {
    const port = await startServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('unknown mailbox')),
    });

    await expect(sendMail(port)).rejects.toMatchObject({ code: 'EENVELOPE' });
  });

  it('times out when the server never sends its greeting', async () => {
    const port = await startServer({ onConnect: () => undefined });

    await expect(sendMail(port)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
