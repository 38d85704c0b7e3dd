import { space, type Space } from '@sdt/design';
import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...rest }: StackProps) {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <Column gap="md">
      <Row justify="space-between" wrap>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
