import { pickLocale, translate, type Locale, type MessageValues } from '@sdt/core/plain';
import { deviceLocale } from '../platform/device-locale';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

type Singular<Name> = Name extends `${infer Base}_${'one' | 'other'}` ? Base : Name;

type Paths<Messages> = {
  [Name in keyof Messages & string]: Messages[Name] extends string
    ? Singular<Name>
    : `${Name}.${Paths<Messages[Name]>}`;
}[keyof Messages & string];

export type MessageKey = Paths<typeof en>;

// Functions, so that only the member's own language is evaluated.
const catalogues: Record<Locale, () => typeof en> = { en: () => en, es: () => es, pt: () => pt };

/** The device's first language that we speak. */
export const locale: Locale = pickLocale(deviceLocale().tags.join(','));

const catalogue = catalogues[locale]();

/** A `count` value chooses between `key_one` and `key_other`. */
export const t = (key: MessageKey, values?: MessageValues): string =>
  translate(catalogue, key, locale, values);
