import type { ReactNode } from 'react';
import { Button } from './controls';
import { Loaded, type Loading } from './states';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  className?: 'number' | 'nowrap';
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  keyOf: (row: Row) => string | number;
}

/** It can take the focus, so that a narrow window scrolls it by keyboard. */
export function DataTable<Row>({ label, columns, keyOf, rows }: TableProps<Row> & { rows: Row[] }) {
  return (
    <div role="group" aria-label={label} tabIndex={0} className="sheet">
      <table>
        <thead>
          <tr>
            {columns.map(({ title, className }) => (
              <th key={title} scope="col" className={className}>
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={keyOf(row)}>
              {columns.map(({ title, cell, className }) => (
                <td key={title} className={className} data-title={title}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface Pages<Row> extends Loading<Row[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

export function PagedTable<Row>(props: TableProps<Row> & { pages: Pages<Row>; empty: ReactNode }) {
  const { pages, empty, ...table } = props;
  return (
    <>
      <Loaded query={pages}>
        {(rows) => (rows.length === 0 ? empty : <DataTable {...table} rows={rows} />)}
      </Loaded>
      {pages.hasNextPage && (
        <div className="row">
          <Button busy={pages.isFetchingNextPage} onClick={() => pages.fetchNextPage()}>
            Show more
          </Button>
        </div>
      )}
    </>
  );
}
