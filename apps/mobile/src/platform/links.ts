import { Linking } from 'react-native';

// `sdt://tables/1`, `https://host/tables/1` and Expo Go's `exp://host/--/tables/1` are one path.
const pathOf = (url: string) =>
  `/${url.replace(/^(https?:\/\/[^/]*\/?|exps?:\/\/[^/]*(\/--)?\/?|[\w.+-]+:\/+)/, '')}`;

/** The path that the app was opened at. */
export async function launchPath(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  return url && pathOf(url);
}

export function onLink(listener: (path: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(pathOf(url)));
  return () => subscription.remove();
}

/** Leaves the app, for a web page or a `mailto:` address. */
export const openUrl = (url: string): void => void Linking.openURL(url).catch(console.warn);
