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

/** Turns flat catalogues into a function that writes plain text, never markup. */
export function translatorOf<Key extends string>(
  catalogues: { en: Record<Key, string> } & Record<Locale, Record<NoInfer<Key>, string>>,
): (key: Key, locale: Locale, values?: MessageValues) => string {
  const i18n = createInstance({
    resources: Object.fromEntries(
      Object.entries(catalogues).map(([locale, translation]) => [locale, { translation }]),
    ),
    fallbackLng: 'en',
    keySeparator: false,
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  const translate = i18n.t as (key: string, options: object) => string;
  return (key, locale, values) => translate(key, { lng: locale, replace: values });
}
