import { createInstance } from 'i18next';

export const locales = ['en', 'es', 'pt'] as const;
export type Locale = (typeof locales)[number];

/** The first language that we speak in a list such as `pt-BR,en;q=0.8`. */
export function pickLocale(preferences: string | undefined): Locale {
  const languages = (preferences ?? '').toLowerCase().split(',');
  const spoken = languages.map((tag) => locales.find((locale) => tag.trim().startsWith(locale)));
  return spoken.find((locale) => locale !== undefined) ?? 'en';
}

export type MessageValues = Record<string, string | number>;

/** Stands in for the braces in a value, so that `{{when}}` in a title stays text. No text holds it. */
const BRACES = '\0';

/** Turns catalogues into a function that writes plain text. A `count` value picks the plural. */
export function createTranslator(catalogues: Partial<Record<Locale, object>>) {
  const i18n = createInstance({
    resources: Object.fromEntries(
      Object.entries(catalogues).map(([locale, translation]) => [locale, { translation }]),
    ),
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escape: (value) => value.replaceAll('{{', BRACES) },
  });
  void i18n.init();
  const translate = i18n.t as (key: string, options: object) => string;
  return (key: string, lng: Locale, values?: MessageValues): string =>
    translate(key, { lng, replace: values, count: values?.count }).replaceAll(BRACES, '{{');
}

/** The same for flat catalogues, whose keys are then checked in every language. */
export const translatorOf = <Key extends string>(
  catalogues: { en: Record<Key, string> } & Record<Locale, Record<NoInfer<Key>, string>>,
): ((key: Key, locale: Locale, values?: MessageValues) => string) => createTranslator(catalogues);
