import { html } from '../../pages/html';
import type { Page } from '../../pages/page';
import type { Identity } from '../../services/identity/types';
import { deleteAccountScript, FIREBASE_SDK } from './delete-account-script';
import type { Operator } from './operator';

function sourcesOf({ embedded, apiUrl, clientConfig }: Identity): Page['allow'] {
  if (embedded) return { 'connect-src': ["'self'"] };
  return {
    'connect-src': ["'self'", new URL(apiUrl).origin],
    'script-src': [FIREBASE_SDK, 'https://apis.google.com'],
    'frame-src': [`https://${clientConfig.authDomain}`],
  };
}

const appleButton = html`<button id="apple" type="button" class="quiet">
  Sign in with Apple and delete
</button>`;

// The fields have no names, so that the browser cannot send them anywhere without the script.
export const deleteAccount = ({ contact }: Operator, identity: Identity): Page => ({
  title: 'Delete your account',
  script: deleteAccountScript,
  allow: sourcesOf(identity),
  body: html`<div id="before">
      <p>
        This removes your profile, photo, messages and reputation, frees your seats, and cancels the
        tables that you host. Our <a href="/legal/privacy">privacy policy</a> lists the little that
        we keep for safety, and for how long.
      </p>
      <noscript><p class="problem">This page needs JavaScript.</p></noscript>
      <form
        class="card"
        data-api="${identity.apiUrl}"
        data-firebase="${JSON.stringify(identity.clientConfig)}"
      >
        <label for="email">E-mail address</label>
        <input
          id="email"
          inputmode="email"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          required
        />
        <label for="password">Password</label>
        <input id="password" type="password" autocomplete="current-password" required />
        <label class="check">
          <input id="sure" type="checkbox" required />
          I know this cannot be undone
        </label>
        <p id="problem" class="problem" role="alert"></p>
        <button class="danger">Delete my account</button>
        ${!identity.embedded && appleButton}
      </form>
      <p class="muted small">If you cannot sign in, write to ${contact}.</p>
    </div>
    <div id="after" class="card" tabindex="-1" hidden>
      <h2>Your account is deleted</h2>
      <p>Thank you for the company. There is a seat for you if you come back.</p>
    </div>`,
});
