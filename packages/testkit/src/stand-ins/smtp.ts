import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  from: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
  /** The first address in the text. */
  link: string | undefined;
}

/** A mail server on loopback that keeps what it is sent. Give the server `smtp.env`. */
export async function startSmtp() {
  const received: ReceivedMail[] = [];
  let refusal: number | null = null;

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      if (refusal === null) return done();
      done(Object.assign(new Error(`Not taking ${address}`), { responseCode: refusal }));
    },
    onData(stream, { envelope }, done) {
      const keep = async () => {
        const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
        const from = envelope.mailFrom ? envelope.mailFrom.address : '';
        const to = envelope.rcptTo.map(({ address }) => address);
        received.push({ from, to, subject, text, html, link: /https?:\S+/.exec(text)?.[0] });
      };
      keep().then(() => done(), done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` },
    /** Oldest first. Drain the server before looking. */
    mailTo: (address: string) => received.filter(({ to }) => to.includes(address)),
    /** Answers every recipient with this SMTP code, until it is given null. */
    refuseWith(code: number | null): void {
      refusal = code;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
