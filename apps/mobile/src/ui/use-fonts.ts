import { useFonts } from 'expo-font';
import { fontFiles } from './fonts';

/** True once the fonts have loaded, or failed to. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
