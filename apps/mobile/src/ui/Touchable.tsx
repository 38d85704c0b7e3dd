import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// react-native-web answers Space on buttons only, but switches, radios and checkboxes need it too.
const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown: (event: { key: string; preventDefault: () => void }) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

/** The base of all that can be tapped: it has a role, shows the press, and works by keyboard. */
export function Touchable({ role = 'button', onPress, disabled, style, ...rest }: TouchableProps) {
  const needsSpace = Platform.OS === 'web' && role !== 'button' && !disabled;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(needsSpace && pressOnSpace(onPress))}
      {...rest}
      style={({ pressed }) => [styles.ring, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ ring: { outlineOffset: 2 }, pressed: { opacity: 0.65 } });
