import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export interface LongListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** Of a typical row. */
  rowHeight: number;
  header?: ReactElement;
  footer: ReactElement;
  onEndReached: () => void;
  refreshControl: ReactElement<RefreshControlProps>;
}
