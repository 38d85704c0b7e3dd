import { MILES_REGIONS } from './miles-regions';

// expo-localization would slow the launch, working out much that the app never reads.
export const deviceLocale = () => ({
  tags: [...navigator.languages],
  uses24Hours: null,
  usesMiles: MILES_REGIONS.includes(/-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? ''),
});
