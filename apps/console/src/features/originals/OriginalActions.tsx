import type { Original } from '@sdt/core/staff';
import { useNavigate } from 'react-router';
import { staff } from '../../data/clients';
import { Checkbox } from '../../ui/controls';
import { Action } from '../../ui/Dialog';
import { formatStart } from '../../ui/format';
import { canChange } from './status';

export function OriginalActions({ original, unsaved }: { original: Original; unsaved: boolean }) {
  const navigate = useNavigate();
  const { id, status, offer, repeatWeekly } = original;
  const params = { id };
  if (!canChange(original)) return null;
  if (status !== 'draft') {
    return (
      <Action
        danger
        label="Cancel Original"
        title="Cancel this Original?"
        about="Its host, its guests and anyone waiting are told. This can’t be undone."
        done="The Original is cancelled."
        fields={() => repeatWeekly && <Checkbox name="keep" label="Skip this week only" />}
        run={({ keep }) => staff.cancelOriginal({ params, body: { keepRepeating: Boolean(keep) } })}
      />
    );
  }

  const hindrance =
    (unsaved && 'Save your changes before publishing.') ||
    (offer && offer.status !== 'accepted' && 'It can be published once it has a host.');
  return (
    <>
      {hindrance && <p className="muted">{hindrance}</p>}
      <Action
        danger
        label="Delete draft"
        title="Delete this draft?"
        about="Anyone whom you asked to host it is told."
        done="The draft is deleted."
        run={() =>
          staff.discardOriginal({ params }).andTee(() => navigate('/originals?list=drafts'))
        }
      />
      {!hindrance && (
        <Action
          primary
          label="Publish"
          title="Publish this Original?"
          about={`It goes on Home at once, for ${formatStart(original.startLocal)}, with ${offer?.member.displayName ?? 'you'} as its host. Members nearby are alerted.`}
          done="The Original is published."
          run={() => staff.publishOriginal({ params })}
        />
      )}
    </>
  );
}
