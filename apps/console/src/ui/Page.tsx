import { useId, type ReactNode } from 'react';

interface PageProps {
  title: string;
  about?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** Focus starts at each new page's heading, so that keyboards and screen readers follow along. */
const takeFocus = (heading: HTMLElement | null) => heading?.focus();

export const Page = ({ title, about, actions, children }: PageProps) => (
  <div className="page stack">
    <title>{`${title} · Console`}</title>
    <div className="row spread">
      <div className="stack tight">
        <h1 ref={takeFocus} tabIndex={-1}>
          <bdi>{title}</bdi>
        </h1>
        {about && <div className="row muted">{about}</div>}
      </div>
      <div className="row">{actions}</div>
    </div>
    {children}
  </div>
);

export function Section(props: { title: string; card?: boolean; children: ReactNode }) {
  const id = useId();
  return (
    <section aria-labelledby={id} className={props.card ? 'stack card' : 'stack'}>
      <h2 id={id}>{props.title}</h2>
      {props.children}
    </section>
  );
}
