import { isIP } from 'node:net';
import { SECOND } from '@sdt/core';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import type { Foundation } from '../../foundation';
import { PRODUCT } from '../../pages/page';
import { readProvider } from '../../settings/read';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

const variables = {
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
};

const TIMEOUT = 10 * SECOND;

/** The library's own errors quote the recipient, who must stay out of logs. */
const summarize = ({ code, command, responseCode }: SmtpFailure) =>
  [code, command, responseCode].filter(Boolean).join(' ');

const hasNoSuchRecipient = ({ command, responseCode = 0 }: SmtpFailure) =>
  command === 'RCPT TO' && responseCode >= 500;

/** Null without `SMTP_URL`. */
export function openMail({ env, settings, origins, log }: Foundation) {
  const given = readProvider(env, 'SMTP', variables);
  if (!given) return null;
  const transport = createTransport({
    url: given.SMTP_URL,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
    dnsTimeout: TIMEOUT,
  });
  // Most mail servers send only from the address that signed in.
  const login = z.email().safeParse(new URL(given.SMTP_URL).username.replace('%40', '@')).data;

  function sender(): string {
    const host = origins.public && new URL(origins.public).hostname;
    const noReply = `no-reply@${!host || isIP(host) ? 'localhost' : host}`;
    return given?.MAIL_FROM ?? login ?? settings.contactEmail ?? noReply;
  }

  return {
    /** Rejects only when trying again may help. */
    async send({ to, ...content }: Letter): Promise<void> {
      const from = { name: PRODUCT, address: sender() };
      await transport
        .sendMail({ ...content, from, to: { name: '', address: to } })
        .catch((failure: SmtpFailure) => {
          if (!hasNoSuchRecipient(failure)) throw new Error(`SMTP failed: ${summarize(failure)}`);
          log.warn({ reply: summarize(failure) }, 'the mail server refused a recipient');
        });
    },

    checks: [
      {
        name: 'SMTP',
        async run() {
          await transport.verify().catch((failure: SmtpFailure) => {
            const part = failure.code === 'EAUTH' ? 'user and password' : 'host, port and scheme';
            throw new Error(`Check the ${part} in SMTP_URL (${summarize(failure)}).`);
          });
          return `Connected. Mail comes from ${sender()}.`;
        },
      },
    ],
  };
}

export type Mail = ReturnType<typeof openMail>;
