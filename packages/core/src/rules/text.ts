/** The one form in which members' text is counted, stored and shown. */
export const cleanText = (text: string): string => text.trim().normalize('NFC');

/** Length in code points, so that a taco is one character. */
export const textLength = (text: string): number => Array.from(text).length;

/** PostgreSQL cannot store NUL, and UTF-8 cannot carry a lone surrogate. */
export const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

export const isBlank = (text: string): boolean => /^[\s\p{Cc}\p{Cf}\u2800\u3164]*$/u.test(text);

export const initialOf = (name: string): string =>
  (/[\p{L}\p{N}]/u.exec(name)?.[0] ?? Array.from(name)[0] ?? '').toUpperCase();
