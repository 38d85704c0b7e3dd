import { wallTime } from '@sdt/core';
import type { Theme } from '@sdt/core/staff';
import { Cover } from '../../ui/art';
import { Badge } from '../../ui/controls';
import { counted, formatStart } from '../../ui/format';
import { Section } from '../../ui/Page';
import type { Values } from './prefill';

interface PreviewProps {
  values: Values;
  theme: Theme | undefined;
  seatsTaken: number;
}

/** The app's teaser card, at its real size. */
export function Preview({ values, theme, seatsTaken }: PreviewProps) {
  const start = wallTime.safeParse(values.startLocal).data;
  const left = Number(values.seats) - seatsTaken;
  const facts = [start && formatStart(start), left > 0 ? `${counted(left, 'seat')} left` : 'Full'];
  return (
    <Section title="On Home">
      <div className="tile teaser">
        <Cover id={values.themeId} coverUrl={theme?.coverUrl ?? null} />
        <div className="stack tight">
          <p className="row">
            <Badge tone="gold">Original</Badge>
            {values.womenOnly && <Badge tone="plum">Women only</Badge>}
          </p>
          <bdi className="serif clipped">{values.title || 'No title yet'}</bdi>
          <p className="muted">{facts.filter(Boolean).join(' · ')}</p>
        </div>
      </div>
    </Section>
  );
}
