import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { DialogProvider } from './dialog';
import { fontFiles } from './fonts';
import { ToastProvider } from './toast';

/** Goes inside SafeAreaProvider. It waits for the fonts, so that no text jumps. */
export function UiProvider({ children }: { children: ReactNode }) {
  const [loaded, error] = useFonts(fontFiles);
  if (!loaded && !error) return null;
  return (
    <ToastProvider>
      <DialogProvider>{children}</DialogProvider>
    </ToastProvider>
  );
}
