import type { BrowserContextOptions } from '@playwright/test';

export const phone = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
} satisfies BrowserContextOptions;
