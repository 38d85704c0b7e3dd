import type { Locale } from '@sdt/core';

/** A phone's screen reader already speaks the phone's language. */
export const declareLanguage: (locale: Locale) => void = () => {};
