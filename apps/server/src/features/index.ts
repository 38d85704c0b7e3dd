import { embeddedSignIn } from '../embedded/sign-in';
import type { Feature } from '../feature';
import { rateLimiting } from '../http/rate-limits';
import { pageFonts } from '../pages/fonts';
import { deployment } from './deployment';
import { photos } from './photos';
import { places } from './places';
import { sites } from './sites';

export const features: Feature[] = [
  deployment,
  places,
  photos,
  sites,
  rateLimiting,
  embeddedSignIn,
  pageFonts,
];
