import { isStillToCome } from '@sdt/core';
import type { Original } from '@sdt/core/staff';
import type { Tone } from '@sdt/design';
import { Badge } from '../../ui/controls';

const statusBadges: Record<Original['status'], { tone: Tone; children: string }> = {
  draft: { tone: 'neutral', children: 'Draft' },
  open: { tone: 'success', children: 'Published' },
  full: { tone: 'success', children: 'Full' },
  started: { tone: 'accent', children: 'Now' },
  completed: { tone: 'neutral', children: 'Over' },
  cancelled: { tone: 'danger', children: 'Cancelled' },
};

const answers = { offered: 'has not answered yet', accepted: 'accepted', declined: 'declined' };

export const describeOffer = ({ member, status }: NonNullable<Original['offer']>) =>
  `${member.displayName} ${answers[status]}`;

export const canChange = ({ status }: Original) => status === 'draft' || isStillToCome({ status });

export const OriginalBadges = ({ original }: { original: Original }) => (
  <span className="row">
    <Badge {...statusBadges[original.status]} />
    {original.womenOnly && <Badge tone="plum">Women only</Badge>}
    {original.repeatWeekly && <Badge tone="gold">Weekly</Badge>}
  </span>
);
