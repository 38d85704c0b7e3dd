import { radius, TOUCH_TARGET, type ColorName } from '@sdt/design';
import { View } from 'react-native';
import { icons, type IconName } from './icons';
import { makeStyles, useTheme } from './theme';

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

/** An icon on a tile as large as an avatar, to lead a row. */
export function IconTile({ name }: { name: IconName }) {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} color="accent" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
