import type { Locale } from '@sdt/core';

/** Screen readers choose their voice by it. */
export function declareLanguage(locale: Locale): void {
  document.documentElement.lang = locale;
}
