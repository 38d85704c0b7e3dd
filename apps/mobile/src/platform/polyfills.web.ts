import { config } from 'zod';

// Browsers need no polyfills. The page's security policy forbids eval, which Zod would try.
config({ jitless: true });
