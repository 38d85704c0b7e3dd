import { observer } from 'mobx-react-lite';
import { ErrorState, Loading, Skeleton } from '../../ui';
import type { SeatList } from './use-seats';

/** Stands in until every one of these lists has arrived. */
export const SeatsPlaceholder = observer(function SeatsPlaceholder({
  lists,
}: {
  lists: SeatList[];
}) {
  const error = lists.find((list) => list.error)?.error;
  if (error) {
    return (
      <ErrorState error={error} onRetry={() => Promise.all(lists.map((list) => list.refresh()))} />
    );
  }
  return (
    <Loading>
      <Skeleton width="35%" height={24} />
      <Skeleton height={120} />
      <Skeleton height={72} />
    </Loading>
  );
});
