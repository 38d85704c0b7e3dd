// Browsers need no polyfills. The page's security policy forbids eval, which Zod would try.
// Its `config()` writes to this object, but calling that would evaluate Zod before the first card.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
