import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SIGN_IN_CODE_LENGTH } from '@tercet/domain/limits';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';
import { LOOPBACK_HOST } from './emulatorSettings';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface SmtpServerOptions {
  /** 0 selects a free port. */
  port: number;
  onCode: (email: string, code: string) => void;
}

export interface RunningSmtpServer {
  port: number;
  close: () => Promise<void>;
}

async function readCode(stream: SMTPServerDataStream): Promise<string> {
  const { text = '' } = await PostalMime.parse(await buffer(stream));
  const [code] = CODE_PATTERN.exec(text) ?? [];
  if (code === undefined) throw new Error(`text part does not match ${CODE_PATTERN}`);
  return code;
}

/** A loopback SMTP server without TLS that delivers nothing and reports the code of each sign-in mail. */
export async function startSmtpServer({
  port,
  onCode,
}: SmtpServerOptions): Promise<RunningSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, callback) {
      readCode(stream).then((code) => {
        for (const { address } of envelope.rcptTo) onCode(address, code);
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that resets its connection would end this process. An error of
  // `listen` still rejects below.
  smtpServer.on('error', () => undefined);

  const netServer = smtpServer.listen(port, LOOPBACK_HOST);
  await once(netServer, 'listening');
  return {
    port: (netServer.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
