import type { Feature } from '../../feature';
import { html } from '../../pages/html';
import { sendPage } from '../../pages/page';
import { childSafety } from './child-safety';
import { contact } from './contact';
import { deleteAccount } from './delete-account';
import { readOperator } from './operator';
import { privacy } from './privacy';
import { terms } from './terms';

const legalPages = { terms, privacy, 'child-safety': childSafety, contact };

const unknownOperator = html`<p class="problem small">
  Whoever runs this server has not yet said who they are. The settings OPERATOR_NAME and
  CONTACT_EMAIL fill that in.
</p>`;

/** The public pages that the app stores ask for. */
export const storePages: Feature = {
  mount(app, ctx) {
    const operator = readOperator(ctx);
    for (const [name, write] of Object.entries(legalPages)) {
      const { title, body } = write(operator);
      const page = { title, body: html`${!operator.known && unknownOperator}${body}` };
      app.get(`/legal/${name}`, (_request, reply) => sendPage(reply, page));
    }
    const deletion = deleteAccount(operator, ctx.identity);
    app.get('/account/delete', (_request, reply) => sendPage(reply, deletion));
  },
};
