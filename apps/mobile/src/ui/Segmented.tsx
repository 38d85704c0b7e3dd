import { radius, space, TOUCH_TARGET } from '@sdt/design';
import { View } from 'react-native';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** Only spoken. Wrap it in a Field to show one. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** It switches between views, rather than setting a value. */
  tabs?: boolean;
  disabled?: boolean;
}

export function Segmented<Value extends string>(props: SegmentedProps<Value>) {
  const { label, options, value, onChange, tabs, disabled } = props;
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? 'ink' : 'muted'} center>
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md - 2,
  },
  chosen: { backgroundColor: colors.surface, borderColor: colors.outline },
}));
