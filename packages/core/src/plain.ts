// All of the package but its schemas. What the app needs for its first paint imports from here,
// since the package's index would bring Zod and every route into the script that Home waits for.
export type * from './api';
export * from './events';
export * from './locales';
export * from './push';
export * from './rules';
