import * as z from 'zod';
import type { Foundation } from '../../foundation';
import { html, type Html } from '../../pages/html';
import { readSettings } from '../../settings/read';

const variables = {
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  GOVERNING_LAW: z.string().optional(),
  CHILD_SAFETY_EMAIL: z.email('must be an e-mail address').optional(),
};

/** What each provider learns, by the setting that turns it on. */
const providers = {
  FIREBASE_PROJECT_ID:
    'Google (Firebase) handles sign-in, with your e-mail address, password and IP address. So does Apple, if you sign in with Apple.',
  SMTP_URL: 'Our mail provider delivers the messages that we send to your address.',
  PUSHER_APP_ID: 'Pusher carries live updates and chat messages to your device.',
  FCM_PROJECT_ID: 'Google delivers notifications to Android phones.',
  APNS_KEY_ID: 'Apple delivers notifications to iPhones.',
  MAPTILER_TOKEN: 'MapTiler draws the map of a venue, and sees your IP address when it loads.',
  PHOTON_URL: 'Photon gets what you type in venue search, and your area to about 10 km.',
  NOMINATIM_URL:
    'Nominatim gets the venue searches that you submit, your area to about 10 km, and the position of a venue that you add.',
  S3_BUCKET: 'Our storage provider holds profile photos.',
};

const mailto = (address: string) => html`<a href="mailto:${address}">${address}</a>`;

export interface Operator {
  name: string;
  address: string | undefined;
  law: string | undefined;
  /** Each completes "write to …". */
  contact: Html;
  childSafetyContact: Html;
  providers: string[];
  /** Whether the pages can say who is responsible and how to reach them. */
  known: boolean;
}

/** Whoever runs this server, as the legal pages name them. */
export function readOperator({ env, settings: { contactEmail } }: Foundation): Operator {
  const given = readSettings(env, variables);
  const contact = contactEmail ? mailto(contactEmail) : html`whoever runs this server`;
  return {
    name: given.OPERATOR_NAME ?? 'the operator of this server',
    address: given.OPERATOR_ADDRESS,
    law: given.GOVERNING_LAW,
    contact,
    childSafetyContact: given.CHILD_SAFETY_EMAIL ? mailto(given.CHILD_SAFETY_EMAIL) : contact,
    providers: Object.entries(providers)
      .filter(([setting]) => env[setting]?.trim())
      .map(([, use]) => use),
    known: Boolean(given.OPERATOR_NAME && contactEmail),
  };
}
