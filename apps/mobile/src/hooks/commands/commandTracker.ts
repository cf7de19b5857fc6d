import type { Accessory, AccessoryState, StateChange } from '@/domain/accessory/accessory.typings';
import { guardsHome } from '@/domain/accessory/accessoryRules';
import { applyChange, isFulfilled } from '@/domain/accessory/stateChange';
import type { AccessoryPlatform } from '@/domain/platform/platform.typings';
import { getFailure, type PlatformFailure } from '@/domain/platform/platformError';

import type { LiveAccessories } from '../live/liveAccessories';

export type CommandFailure = PlatformFailure | 'jammed';

const SILENCE_MS = 10_000;
const TRAVEL_MS = 120_000;

interface Tracked {
  change: StateChange;
  before: AccessoryState;
  isTaken: boolean;
  hasTravelled: boolean;
  timer: ReturnType<typeof setTimeout>;
  resolve(failure: CommandFailure | null): void;
}

/** Shows a command at once, sends it, and has the platform's state confirm it or roll it back. */
export class CommandTracker {
  private readonly tracked = new Map<string, Tracked[]>();

  constructor(
    private readonly platform: Pick<AccessoryPlatform, 'setState'>,
    private readonly live: LiveAccessories,
  ) {}

  /** Resolves null once the device has done it, is on its way, or was told something else. */
  send(id: string, change: StateChange, code?: string): Promise<CommandFailure | null> {
    const reported = this.live.getReported(id);
    if (!reported || !this.live.get(id)?.reachable) return Promise.resolve('noResponse');

    return new Promise((resolve) => {
      const command: Tracked = {
        change,
        before: reported.state,
        isTaken: false,
        hasTravelled: false,
        timer: setTimeout(() => this.expire(id, command), SILENCE_MS),
        resolve,
      };
      const earlier = this.tracked.get(id) ?? [];
      this.show(id, [...earlier, command]);
      for (const other of earlier) {
        if (overrides(reported, change, other.change)) this.end(id, other, null);
      }
      this.platform.setState(id, change, code).then(
        () => {
          command.isTaken = true;
          this.check(id);
        },
        (error: unknown) => this.end(id, command, getFailure(error)),
      );
    });
  }

  /** Call it for each state that the platform reports. */
  check(id: string): void {
    for (const command of this.tracked.get(id) ?? []) {
      const reported = this.live.getReported(id);
      // Until the platform takes a command, a matching state may be older than an earlier one's echo.
      if (!reported?.reachable) this.end(id, command, 'noResponse');
      else if (command.isTaken) this.judge(reported, command);
    }
  }

  close(): void {
    for (const [id, commands] of this.tracked) {
      commands.forEach((command) => this.end(id, command, null));
    }
  }

  private judge({ id, state }: Accessory, command: Tracked): void {
    const { change, before } = command;
    const isArming = state.alarm === 'arming' && change.alarm !== 'disarmed';
    if (isArming || isFulfilled(state, change)) return this.end(id, command, null);
    if (state.lockPhase === 'jammed' && before.lockPhase !== 'jammed') {
      return this.end(id, command, 'jammed');
    }
    // A cover keeps showing its target while it travels, however short of it it then stops.
    if (state.moving && !change.stop) {
      if (command.hasTravelled) return;
      command.hasTravelled = true;
      command.resolve(null);
      clearTimeout(command.timer);
      command.timer = setTimeout(() => this.end(id, command, null), TRAVEL_MS);
    } else if (command.hasTravelled) {
      this.end(id, command, null);
    }
  }

  /** A device that moved, if not quite to where it was told, has answered. A lock has to get there. */
  private expire(id: string, command: Tracked): void {
    const reported = this.live.getReported(id);
    const { change, before } = command;
    const hasAnswered =
      reported !== undefined &&
      (isFulfilled(reported.state, change) ||
        (!guardsHome(reported) && hasMoved(before, reported.state, change)));
    const isJammed = reported?.state.lockPhase === 'jammed';
    if (hasAnswered) this.end(id, command, null);
    else this.end(id, command, isJammed ? 'jammed' : 'timeout');
  }

  private end(id: string, command: Tracked, failure: CommandFailure | null): void {
    const commands = this.tracked.get(id) ?? [];
    if (!commands.includes(command)) return;
    clearTimeout(command.timer);
    this.show(
      id,
      commands.filter((other) => other !== command),
    );
    command.resolve(failure);
  }

  private show(id: string, commands: Tracked[]): void {
    if (commands.length > 0) this.tracked.set(id, commands);
    else this.tracked.delete(id);
    this.live.setPending(
      id,
      commands.map(({ change }) => change),
    );
  }
}

function overrides(accessory: Accessory, later: StateChange, earlier: StateChange): boolean {
  if (later.stop || earlier.stop) return true;
  const state = applyChange({ ...accessory, state: applyChange(accessory, earlier) }, later);
  return !isFulfilled(state, earlier);
}

function hasMoved(before: AccessoryState, now: AccessoryState, change: StateChange): boolean {
  const fields = Object.keys(change) as (keyof AccessoryState)[];
  return fields.some((field) => JSON.stringify(before[field]) !== JSON.stringify(now[field]));
}
