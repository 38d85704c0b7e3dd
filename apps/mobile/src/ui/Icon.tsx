import type { ColorName } from '@sdt/design';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { useTheme } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'ink', filled }: IconProps) {
  const paint = useTheme().colors[color];
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={paint} fill={filled ? paint : 'none'} strokeWidth={1.9} />
    </View>
  );
}
