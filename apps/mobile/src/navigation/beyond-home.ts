import type * as Screens from './screens';

/** Every screen but Home. An import would evaluate them all before the first card. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- as above
export const beyondHome = () => require('./screens') as typeof Screens;
