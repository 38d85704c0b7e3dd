import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { locale } from '../i18n';
import { declareLanguage } from '../platform/page-language';
import { DialogProvider } from './dialog';
import { SchemeContext } from './theme';
import { ToastProvider } from './toast';
import { useFontsSettled } from './use-fonts';

/** Goes inside SafeAreaProvider. It waits for the fonts, so that no text jumps. */
export function UiProvider({ children }: { children: ReactNode }) {
  useEffect(() => declareLanguage(locale), []);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!useFontsSettled()) return null;
  return (
    <SchemeContext value={scheme}>
      <ToastProvider>
        <DialogProvider>{children}</DialogProvider>
      </ToastProvider>
    </SchemeContext>
  );
}
