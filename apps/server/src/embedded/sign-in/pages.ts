import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { html } from '../../pages/html';
import { sendPage, type Page } from '../../pages/page';
import { SignInError } from './errors';
import { linkPaths, readLink, resetPassword, verifyEmail, type LinkPurpose } from './links';
import type { EmbeddedSignIn } from './open';
import { PASSWORD_LENGTH } from './passwords';

const text = z.string().catch('');
const inputSchema = z
  .object({ oobCode: text, password: text })
  .catch({ oobCode: '', password: '' });

const backToTheApp = html`<a class="button quiet" href="/">Continue in this browser</a>`;

// Mail scanners open links but press no buttons, so opening one changes nothing.
const confirmAddress = (email: string): Page => ({
  title: 'Is this your address?',
  body: html`<p>Verify <strong>${email}</strong>, and you can host tables and ask for seats.</p>
    <form method="post"><button>Verify my address</button></form>
    <p class="muted small note">If you did not sign up, close this page.</p>`,
});

const addressVerified: Page = {
  title: 'Your address is verified',
  body: html`<p>Go back to the app, and pick up where you left off.</p>
    ${backToTheApp}`,
};

const choosePassword = (email: string, refused = false): Page => ({
  title: 'Choose a new password',
  status: refused ? 400 : 200,
  body: html`<p>For <strong>${email}</strong>. Saving it signs you out on every device.</p>
    <form method="post" class="card">
      <input hidden autocomplete="username" value="${email}" />
      <label for="password">New password</label>
      <input
        id="password"
        name="password"
        type="password"
        autocomplete="new-password"
        required
        minlength="${PASSWORD_LENGTH.advised}"
        maxlength="${PASSWORD_LENGTH.max}"
        aria-describedby="rule"
      />
      <p id="rule" class="small ${refused ? 'problem' : 'muted'}">
        Use at least ${PASSWORD_LENGTH.advised} characters.
      </p>
      <button>Save the password</button>
    </form>`,
});

const passwordChanged: Page = {
  title: 'Your password is changed',
  body: html`<p>Go back to the app, and sign in with the new one.</p>
    ${backToTheApp}`,
};

const deadLinkAdvice = {
  verify: 'It works for three days. Ask for a new one in the app, when you next host or join.',
  reset: 'It works once, for an hour. Ask for a new one in the app, under Forgot password.',
};

const deadLink = (purpose: LinkPurpose): Page => ({
  title: 'This link no longer works',
  status: 400,
  body: html`<p>${deadLinkAdvice[purpose]}</p>
    ${backToTheApp}`,
});

const failedWith = (error: unknown, reason: SignInError['reason']) =>
  error instanceof SignInError && error.reason === reason;

export function mountPages(app: FastifyInstance, ctx: EmbeddedSignIn): void {
  type Show = (input: z.output<typeof inputSchema>) => Promise<Page>;

  function serve(method: 'GET' | 'POST', purpose: LinkPurpose, show: Show): void {
    async function handler({ query, body }: FastifyRequest, reply: FastifyReply) {
      const { oobCode } = inputSchema.parse(query);
      const page = await show({ ...inputSchema.parse(body), oobCode }).catch((error: unknown) => {
        if (failedWith(error, 'INVALID_OOB_CODE')) return deadLink(purpose);
        throw error;
      });
      return sendPage(reply, page);
    }
    app.route({ method, url: linkPaths[purpose], handler });
  }

  serve('GET', 'verify', async ({ oobCode }) => {
    const { account } = await readLink(ctx, 'verify', oobCode);
    return account.emailVerified ? addressVerified : confirmAddress(account.email);
  });
  serve('POST', 'verify', ({ oobCode }) => verifyEmail(ctx, oobCode).then(() => addressVerified));

  serve('GET', 'reset', async ({ oobCode }) => {
    const { account } = await readLink(ctx, 'reset', oobCode);
    return choosePassword(account.email);
  });
  serve('POST', 'reset', async ({ oobCode, password }) => {
    const { account } = await readLink(ctx, 'reset', oobCode);
    try {
      await resetPassword(ctx, oobCode, password);
      return passwordChanged;
    } catch (error) {
      if (failedWith(error, 'WEAK_PASSWORD')) return choosePassword(account.email, true);
      throw error;
    }
  });
}
