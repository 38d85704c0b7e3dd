import { openUrl } from '../../platform/links';
import { serverUrl } from '../../platform/server-url';

export const legalPages = ['terms', 'privacy', 'child-safety'] as const;

export const openLegalPage = (page: (typeof legalPages)[number]): void =>
  openUrl(`${serverUrl()}/legal/${page}`);
