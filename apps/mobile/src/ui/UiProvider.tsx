import { useEffect, type ReactNode } from 'react';
import { locale } from '../i18n';
import { declareLanguage } from '../platform/page-language';
import { DialogProvider } from './dialog';
import { ToastProvider } from './toast';
import { useFontsSettled } from './use-fonts';

/** Goes inside SafeAreaProvider. It waits for the fonts, so that no text jumps. */
export function UiProvider({ children }: { children: ReactNode }) {
  useEffect(() => declareLanguage(locale), []);
  if (!useFontsSettled()) return null;
  return (
    <ToastProvider>
      <DialogProvider>{children}</DialogProvider>
    </ToastProvider>
  );
}
