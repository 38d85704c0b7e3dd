import { Button } from '../../ui/controls';
import { Dialog } from '../../ui/Dialog';
import { counted } from '../../ui/format';

interface MoveWarningProps {
  guests: number;
  onMove: () => void;
  onClose: () => void;
}

export const MoveWarning = ({ guests, onMove, onClose }: MoveWarningProps) => (
  <Dialog title="Move this Original?" onClose={onClose}>
    {(close) => (
      <>
        <p>
          It has {counted(guests, 'guest')}. They are told, and may leave without a mark. Anyone who
          has another table at the new time loses their seat here.
        </p>
        <div className="row end">
          <Button onClick={close}>Keep editing</Button>
          <Button
            primary
            onClick={() => {
              close();
              onMove();
            }}
          >
            Move Original
          </Button>
        </div>
      </>
    )}
  </Dialog>
);
