import { observer } from 'mobx-react-lite';
import { Fragment, useEffect, useRef, useState } from 'react';
import { useStores } from '../../stores';
import type { LongListProps } from './long-list-props';

const scrolling = { flex: 1, minHeight: 0, overflowX: 'hidden', overflowY: 'auto' } as const;

/**
 * The first screenful is plain content, which the browser draws in one pass with nothing measured.
 * The virtual list carries on beneath it, on the same scrollbar, once its code has arrived.
 */
export const LongList = observer(function LongList<Row extends { id: string }>(
  props: LongListProps<Row>,
) {
  const { rows, renderRow, rowHeight, onEndReached } = props;
  const VirtualList = useStores().deferred.value?.VirtualList;
  const scroller = useRef<HTMLDivElement>(null);
  const [scrollElement, setScrollElement] = useState<HTMLElement | null>(null);
  const [screenful] = useState(() => Math.floor(innerHeight / rowHeight));
  const rest = rows.slice(screenful);

  useEffect(() => {
    if (VirtualList) setScrollElement(scroller.current);
  }, [VirtualList]);
  useEffect(() => {
    if (rows.length <= screenful) onEndReached();
  }, [onEndReached, rows.length, screenful]);

  return (
    <div ref={scroller} data-testid="list" style={scrolling}>
      {props.header}
      {rows.slice(0, screenful).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {VirtualList && scrollElement && rest.length > 0 && (
        <VirtualList
          scrollElement={scrollElement}
          data={rest}
          keyExtractor={(row) => row.id}
          estimatedItemSize={rowHeight}
          recycleItems={false}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
        />
      )}
      {props.footer}
    </div>
  );
});
