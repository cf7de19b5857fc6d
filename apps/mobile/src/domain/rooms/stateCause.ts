import type { Accessory, AccessoryState } from '../accessory/accessory.typings';
import { isFulfilled } from '../accessory/stateChange';
import type { ManualCommand } from '../commands/manualCommand';
import type { ActivityEntry, Cause } from '../history/history.typings';
import { SECOND } from '../time/durations';

export interface StateCause {
  /** Who or what did it. */
  cause: Cause;
  /** Epoch milliseconds. */
  at: number;
  /** The main state that it brought about. Null for a command of ours that explains all of it. */
  state: AccessoryState | null;
}

/** How long a device may take to follow a command. */
const COMMAND_REACH = 10 * SECOND;
const CLOCK_SLACK = SECOND;

/** Why an accessory is as it is, from its latest activity and our latest command. Null if unsure. */
export function findCause(
  { state, changedAt, reachable }: Accessory,
  entry: ActivityEntry | undefined,
  command: ManualCommand | undefined,
): StateCause | null {
  if (!reachable) return null;
  const since = changedAt ?? 0;
  const isOurs =
    command &&
    !command.failed &&
    command.at >= since - COMMAND_REACH &&
    isFulfilled(state, command.change) &&
    !(entry?.cause && entry.cause.by !== 'you' && entry.at > command.at);
  if (isOurs) return { cause: { by: 'you' }, at: command.at, state: null };

  if (!entry?.cause || entry.at < since - CLOCK_SLACK) return null;
  const fields = Object.keys(entry.state) as (keyof AccessoryState)[];
  const stillHolds = fields.length > 0 && fields.every((key) => entry.state[key] === state[key]);
  return stillHolds ? { cause: entry.cause, at: entry.at, state: entry.state } : null;
}
