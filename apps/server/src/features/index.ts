import { embeddedSignIn } from '../embedded/sign-in';
import type { Feature } from '../feature';
import { rateLimiting } from '../http/rate-limits';
import { pageFonts } from '../pages/fonts';
import { deployment } from './deployment';
import { notifications } from './notifications';
import { photos } from './photos';
import { places } from './places';
import { realtime } from './realtime';
import { sites } from './sites';

export const features: Feature[] = [
  deployment,
  places,
  photos,
  sites,
  rateLimiting,
  embeddedSignIn,
  pageFonts,
  notifications,
  realtime,
];
