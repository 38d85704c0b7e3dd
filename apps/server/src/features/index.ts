import type { Feature } from '../feature';
import { rateLimiting } from '../http/rate-limits';
import { deployment } from './deployment';

export const features: Feature[] = [deployment, rateLimiting];
