import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// It stays while the cache and fonts are read, so that no blank screen comes between.
void preventAutoHideAsync();

export const hideSplash = (): void => hide();
