import { config } from 'zod';

// Otherwise zod tries `new Function` on making its first schema, which our policy reports.
config({ jitless: true });
