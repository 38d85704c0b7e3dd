import type { SpotName } from '@sdt/design';
import type { ReactNode } from 'react';
import type { Failure } from '../data/failure';
import { Spot } from './art';
import { Button, Refusal } from './controls';

export const Empty = (props: { art: SpotName; title: string; children?: ReactNode }) => (
  <div className="empty card stack">
    <Spot name={props.art} />
    <h2>{props.title}</h2>
    <div className="muted">{props.children}</div>
  </div>
);

export interface Loading<Data> {
  data: Data | undefined;
  error: Failure | null;
  refetch: () => unknown;
}

/** What is on show stays there when a refresh fails. */
export function Loaded<Data>(props: { query: Loading<Data>; children: (data: Data) => ReactNode }) {
  const { data, error, refetch } = props.query;
  if (data === undefined) return <Placeholder error={error} retry={refetch} />;
  return (
    <>
      <Refusal error={error} />
      {props.children(data)}
    </>
  );
}

export function Placeholder({ error, retry }: { error: Failure | null; retry: () => unknown }) {
  if (!error) {
    return (
      <div role="progressbar" aria-label="Loading" className="skeleton stack">
        <div />
        <div />
        <div />
      </div>
    );
  }
  const missing = error.code === 'not_found';
  return (
    <div role="alert">
      <Empty art={missing ? 'notFound' : 'error'} title={error.message}>
        {missing ? 'Check the id or the link.' : <Button onClick={() => retry()}>Try again</Button>}
      </Empty>
    </div>
  );
}
