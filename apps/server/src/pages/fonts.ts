import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { typefaces } from '@sdt/design';
import type { Feature } from '../feature';

export const fonts = Object.values(typefaces).map(({ family, weight }) => {
  const name = family.toLowerCase();
  const file = `${name}-latin-${weight}-normal.woff2`;
  return { family, weight, url: `/fonts/${file}`, source: `@fontsource/${name}/files/${file}` };
});

export const pageFonts: Feature = {
  mount(app) {
    const packages = createRequire(import.meta.url);
    for (const { url, source } of fonts) {
      app.get(url, (_request, reply) => {
        reply.type('font/woff2').header('cache-control', 'public, max-age=2592000');
        return readFile(packages.resolve(source));
      });
    }
  },
};
