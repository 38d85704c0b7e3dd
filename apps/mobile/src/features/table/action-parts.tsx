import type { TableCard } from '@sdt/core';
import type { TableEntry } from '../../stores';
import { Text } from '../../ui';

export interface BarProps {
  entry: TableEntry;
  card: TableCard;
}

export const Hint = ({ children }: { children: string }) => (
  <Text variant="small" color="muted" center>
    {children}
  </Text>
);
