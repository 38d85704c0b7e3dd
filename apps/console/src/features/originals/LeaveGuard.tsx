import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../../ui/controls';
import { Dialog } from '../../ui/Dialog';

/** Asks before what was typed is lost. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const blocker = useBlocker(unsaved);
  useBeforeUnload((event) => unsaved && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      {(close) => (
        <div className="row end">
          <Button onClick={close}>Keep editing</Button>
          <Button primary danger onClick={blocker.proceed}>
            Discard changes
          </Button>
        </div>
      )}
    </Dialog>
  );
}
