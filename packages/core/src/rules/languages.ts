/** The languages on offer as chips: ISO 639-1 code, own name, English name. */
export const spokenLanguages = (
  [
    ['en', 'English', 'English'],
    ['es', 'Español', 'Spanish'],
    ['pt', 'Português', 'Portuguese'],
    ['fr', 'Français', 'French'],
    ['de', 'Deutsch', 'German'],
    ['it', 'Italiano', 'Italian'],
    ['nl', 'Nederlands', 'Dutch'],
    ['pl', 'Polski', 'Polish'],
    ['ru', 'Русский', 'Russian'],
    ['uk', 'Українська', 'Ukrainian'],
    ['tr', 'Türkçe', 'Turkish'],
    ['ar', 'العربية', 'Arabic'],
    ['he', 'עברית', 'Hebrew'],
    ['hi', 'हिन्दी', 'Hindi'],
    ['id', 'Bahasa Indonesia', 'Indonesian'],
    ['th', 'ไทย', 'Thai'],
    ['vi', 'Tiếng Việt', 'Vietnamese'],
    ['zh', '中文', 'Chinese'],
    ['ja', '日本語', 'Japanese'],
    ['ko', '한국어', 'Korean'],
  ] as const
).map(([code, name, englishName]) => ({ code, name, englishName }));

const fold = (text: string) => text.trim().normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

const bySpelling = new Map(
  spokenLanguages.flatMap((language) =>
    Object.values(language).map((spelling) => [fold(spelling), language] as const),
  ),
);

/** Equal for `es`, `Spanish` and `espanol`, so that languages can be compared. */
export const languageKey = (text: string): string => bySpelling.get(fold(text))?.code ?? fold(text);

export const languageName = (text: string): string => bySpelling.get(fold(text))?.name ?? text;
