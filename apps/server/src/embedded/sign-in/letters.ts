import { palettes, radius } from '@sdt/design';
import { html } from '../../pages/html';
import { PRODUCT } from '../../pages/page';
import type { Letter } from '../../services/mail';
import type { LinkPurpose } from './links';

const wording = {
  verify: {
    subject: 'Verify your e-mail address',
    lead: `Welcome to ${PRODUCT}. Verify your address, and you can host tables and ask for seats.`,
    action: 'Verify my address',
    note: 'The link works for three days. If you did not sign up, ignore this message.',
  },
  reset: {
    subject: 'Reset your password',
    lead: `Someone asked to reset the password of your ${PRODUCT} account.`,
    action: 'Choose a new password',
    note: 'The link works once, for an hour. If it was not you, ignore this message: your password stays as it is.',
  },
};

// Mail programs drop style sheets.
const { paper, ink, muted, accent, onStrong } = palettes.light;
const styles = {
  sheet: `max-width:480px;padding:32px;background:${paper};color:${ink};font:16px/1.5 sans-serif`,
  title: 'margin:0;font:600 26px/1.2 Georgia,serif',
  button: `display:inline-block;padding:14px 24px;border-radius:${radius.round}px;background:${accent};color:${onStrong};font-weight:600;text-decoration:none`,
  note: `color:${muted};font-size:14px`,
};

export function letterWithLink(purpose: LinkPurpose, to: string, link: string): Letter {
  const { subject, lead, action, note } = wording[purpose];
  const body = html`<div lang="en" style="${styles.sheet}">
    <h1 style="${styles.title}">${subject}</h1>
    <p>${lead}</p>
    <p><a href="${link}" style="${styles.button}">${action}</a></p>
    <p style="${styles.note}">${note}</p>
  </div>`;
  return { to, subject, text: `${lead}\n\n${action}:\n${link}\n\n${note}\n`, html: body.markup };
}
