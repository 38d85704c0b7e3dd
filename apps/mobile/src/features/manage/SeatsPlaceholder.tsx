import { observer } from 'mobx-react-lite';
import { ErrorState, Loading, Skeleton } from '../../ui';
import type { SeatList } from './use-seats';

/** Stands in until the list has arrived. */
export const SeatsPlaceholder = observer(function SeatsPlaceholder({ list }: { list: SeatList }) {
  if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
  return (
    <Loading>
      <Skeleton height={120} />
      <Skeleton height={72} />
    </Loading>
  );
});
