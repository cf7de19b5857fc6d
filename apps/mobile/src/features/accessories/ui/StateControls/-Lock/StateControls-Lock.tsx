import type { ControlProps } from '../../../lib/control.typings';
import { LockButton } from '../../LockButton';

/** A lock that is jammed, moving or of unknown state can be sent either way. */
export function StateControlsLock(props: ControlProps) {
  return (
    <>
      <LockButton {...props} />
      {props.state.locked === undefined && <LockButton {...props} locks={false} />}
    </>
  );
}
