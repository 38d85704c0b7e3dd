import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useTheme } from '../ui';

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.paper,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
      notification: colors.accent,
    },
  };
}
