import { i18n } from '@/copy/i18n';
import type { AccessoryAction, StateChange } from '@/domain/accessory/accessory.typings';
import { letsPeopleIn, togglesOnTap } from '@/domain/accessory/accessoryRules';
import { captureState, isFulfilled } from '@/domain/accessory/stateChange';
import type { CommandSource } from '@/domain/commands/manualCommand';
import type { HomePlatform } from '@/domain/platform/platform.typings';
import { getFailure } from '@/domain/platform/platformError';
import type { Scene } from '@/domain/routines/scene.typings';
import { logCommands, logFailures } from '@/store/commandLogStore';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { useMapFocusStore } from '@/store/mapStore';
import { ask, openControls, showToast } from '@/store/promptStore';

import { AFTER_PAINT_MS, type LiveAccessories } from '../live/liveAccessories';
import { newId } from '../newId';
import { getCommandQuestion, getSceneQuestion } from './commandQuestions';
import type { CommandFailure, CommandTracker } from './commandTracker';

export interface BulkOptions {
  /** Words the toast from the number of accessories told. */
  describe(count: number): string;
  /** `tap` unless given. */
  source?: CommandSource;
}

/** The one way in which any screen changes the home. Each call resolves whether it all worked. */
export interface Commands {
  /** Follows the tap rule. */
  tap(accessoryId: string): void;
  /** Asks first where it must, shows at once, logs, and reports a failure. */
  send(accessoryId: string, change: StateChange, source?: CommandSource): Promise<boolean>;
  /** Passes over whatever would have to ask first, and offers an undo where that is safe. */
  sendAll(actions: AccessoryAction[], options: BulkOptions): Promise<boolean>;
  runScene(scene: Scene): Promise<boolean>;
}

const NAMED_FAILURES = 3;

export function createCommands(
  platform: HomePlatform,
  live: LiveAccessories,
  tracker: CommandTracker,
): Commands {
  const isPreviewing = () => useMapFocusStore.getState().preview !== null;
  const getRiskContext = () => ({
    getAccessory: live.get,
    settings: useHomeSettingsStore.getState().accessories,
  });

  function reportFailure(name: string, failure: CommandFailure) {
    const reason = platform.getLink() === 'live' ? failure : 'unreachable';
    const text = i18n.t('commands.failed', { name, reason: i18n.t(`failure.${reason}`) });
    showToast({ text, isProblem: true });
  }

  async function dispatch(actions: AccessoryAction[], source: CommandSource, code?: string) {
    const at = Date.now();
    const outcomes = actions.map(({ accessoryId, state }) =>
      tracker.send(accessoryId, state, code),
    );
    // The ribbon redraws for the log, and must not hold up the lamp.
    await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
    const entries = actions.map(({ accessoryId, state }) => {
      return { id: newId(), accessoryId, change: state, at, source };
    });
    logCommands(entries);

    const failures = await Promise.all(outcomes);
    const failed = entries.filter((_, index) => failures[index]);
    const failure = failures.find((outcome) => outcome !== null);
    if (!failure) return true;
    logFailures(failed);
    const names = live.getAll(failed.map(({ accessoryId }) => accessoryId)).map(({ name }) => name);
    const rest = names.length - NAMED_FAILURES;
    const listed = names.slice(0, NAMED_FAILURES).join(', ');
    reportFailure(rest > 0 ? i18n.t('common.andMore', { listed, count: rest }) : listed, failure);
    return false;
  }

  async function send(accessoryId: string, change: StateChange, source: CommandSource = 'tap') {
    const accessory = live.get(accessoryId);
    if (!accessory || isPreviewing()) return false;
    if (!accessory.reachable) {
      reportFailure(accessory.name, 'noResponse');
      return false;
    }
    const question = getCommandQuestion(accessory, change, getRiskContext());
    const answer = question ? await ask(question) : {};
    return answer !== null && dispatch([{ accessoryId, state: change }], source, answer.code);
  }

  function tap(accessoryId: string) {
    const accessory = live.get(accessoryId);
    if (!accessory || isPreviewing()) return;
    if (togglesOnTap(accessory)) void send(accessoryId, { on: !accessory.state.on });
    else openControls(accessoryId);
  }

  /** Leaves alone whatever someone has changed since. */
  function undo(steps: (AccessoryAction & { back: StateChange })[], source: CommandSource) {
    const untouched = steps.filter(({ accessoryId, state }) => {
      const now = live.get(accessoryId);
      return now && (!now.reachable || isFulfilled(now.state, state));
    });
    const actions = untouched.map(({ accessoryId, back }) => ({ accessoryId, state: back }));
    if (!isPreviewing()) void dispatch(actions, source);
  }

  async function sendAll(actions: AccessoryAction[], { describe, source = 'tap' }: BulkOptions) {
    if (isPreviewing()) return false;
    const steps = actions.flatMap((action) => {
      const accessory = live.get(action.accessoryId);
      if (!accessory || getCommandQuestion(accessory, action.state, getRiskContext())) return [];
      const back = captureState(accessory);
      return { ...action, back: back && !letsPeopleIn(accessory, back) ? back : null };
    });
    const passedOver = actions.length - steps.length;
    if (passedOver > 0) showToast({ text: i18n.t('commands.passedOver', { count: passedOver }) });
    if (steps.length === 0) return false;

    const reversible = steps.flatMap(({ back, ...action }) => (back ? { ...action, back } : []));
    const onUndo = reversible.length > 0 ? () => undo(reversible, source) : undefined;
    if (onUndo || passedOver === 0) showToast({ text: describe(steps.length), onUndo });
    return (await dispatch(steps, source)) && passedOver === 0;
  }

  async function runScene(scene: Scene) {
    if (isPreviewing()) return false;
    const question = getSceneQuestion(scene, getRiskContext());
    if (question && !(await ask(question))) return false;
    try {
      await platform.runScene(scene.id);
      return true;
    } catch (error) {
      reportFailure(scene.name, getFailure(error));
      return false;
    }
  }

  return { tap, send, sendAll, runScene };
}
