import { i18n } from '@/copy/i18n';
import { getFailure, PlatformError, type PlatformFailure } from '@/domain/platform/platformError';
import type { Automation, AutomationPlatform } from '@/domain/routines/automation.typings';
import {
  canSkipAlone,
  findSkippedRun,
  getPause,
  PAUSE_SLACK,
  type OwnSkip,
  type Place,
  type PlannedRun,
} from '@/domain/schedule';
import { DAY, MINUTE } from '@/domain/time';
import { ask, showToast } from '@/store/promptStore';
import { useSkipStore } from '@/store/routineStores';

import { newId } from '../newId';

/** The hub will never hold a skip from here, as opposed to not just now. */
const LASTING_FAILURES: PlatformFailure[] = [
  'notAllowed',
  'blockedOrigin',
  'notLoaded',
  'unsupported',
  'refused',
];
/** By then a skip is off the ribbon. */
const KEPT_FOR = 2 * DAY + 60 * MINUTE;
const NOTICEABLY_LATE = 5 * MINUTE;

let queue: Promise<unknown> = Promise.resolve();

/** One thing at a time, so that taking a skip back cannot cross the pausing for it. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(useSkipStore.whenLoaded).then(work);
  queue = result.catch(() => undefined);
  return result;
}

const forget = (id: string) =>
  useSkipStore.save(({ skips }) => ({ skips: skips.filter((skip) => skip.id !== id) }));

const record = (skip: OwnSkip) =>
  useSkipStore.save(({ skips }) => ({
    skips: [...skips.filter(({ id }) => id !== skip.id), skip],
  }));

/** Makes skips, takes them back, and carries out those that the platform does not hold. */
export function createSkipKeeper(platform: AutomationPlatform, place: Place) {
  async function add(run: PlannedRun, holder: OwnSkip['holder']) {
    const { automationId, at: occurrence } = run;
    const skip = {
      id: newId(),
      automationId,
      occurrence,
      createdAt: Date.now(),
      pause: getPause(run),
    };
    const isHeld =
      holder === 'platform' &&
      (await platform.holdSkip(skip).then(
        () => true,
        (error: unknown) =>
          LASTING_FAILURES.includes(getFailure(error)) ? false : Promise.reject(error),
      ));
    await record({ ...skip, holder: isHeld ? 'platform' : 'app', phase: 'waiting' });
  }

  async function remove(skip: OwnSkip) {
    if (skip.holder === 'platform') await platform.releaseSkip(skip.id);
    else if (skip.phase === 'pausing') await platform.enableAutomation(skip.automationId, true);
    await forget(skip.id);
  }

  async function followEdit(skip: OwnSkip, automation: Automation) {
    const run = findSkippedRun(automation, skip, place, Date.now());
    if (run && Math.abs(run.at - skip.occurrence) < MINUTE / 2) return;
    await remove(skip);
    if (run && canSkipAlone(automation, run, place)) await add(run, skip.holder);
  }

  async function carryOut(skip: OwnSkip, { id, name, enabled }: Automation) {
    const overdue = Date.now() - skip.pause.to;
    if (overdue < 0) {
      if (!enabled) return;
      // The duty is stored first: if the app dies after the next line, it is found at the next start.
      if (!(await record({ ...skip, phase: 'pausing' }))) return void (await record(skip));
      return platform.enableAutomation(id, false);
    }
    if (skip.phase === 'waiting') return void (await record({ ...skip, phase: 'missed' }));
    await platform.enableAutomation(id, true);
    await record({ ...skip, phase: 'done' });
    if (!enabled && overdue > NOTICEABLY_LATE)
      showToast({ text: i18n.t('ribbon.skip.resumedLate', { name }) });
  }

  /** Someone may have deleted the hub's helper in mid-pause, or switched the automation off on purpose. */
  async function checkResumed(skip: OwnSkip, { id, name, enabled }: Automation) {
    if (Date.now() < skip.pause.to + 2 * PAUSE_SLACK) return;
    await record({ ...skip, phase: 'done' });
    if (enabled) return;
    void ask({
      title: i18n.t('ribbon.skip.stillOff.title', { name }),
      message: i18n.t('ribbon.skip.stillOff.message'),
      confirmLabel: i18n.t('ribbon.skip.stillOff.confirm'),
    })
      .then(async (answer) => answer && platform.enableAutomation(id, true))
      .catch((error: unknown) =>
        showToast({ text: i18n.t(`failure.${getFailure(error)}`), isProblem: true }),
      );
  }

  async function settleOne(
    skip: OwnSkip,
    automation: Automation | undefined,
    isOnPlatform: boolean,
  ) {
    const now = Date.now();
    const isOver = skip.phase === 'done' || skip.phase === 'missed';
    // A starting hub lists only some of its automations, so a missing one is waited for.
    if (isOver || !automation) {
      const keptFor = skip.phase === 'pausing' ? 30 * DAY : KEPT_FOR;
      if (now > skip.pause.to + keptFor) await forget(skip.id);
    } else if (now >= skip.pause.from) {
      await (skip.holder === 'app' ? carryOut : checkResumed)(skip, automation);
    } else if (skip.holder === 'platform' && !isOnPlatform) await remove(skip);
    else if (automation.triggers) await followEdit(skip, automation);
  }

  async function settle() {
    const [automations, held] = await Promise.all([
      platform.listAutomations(),
      platform.listSkips(),
    ]);
    const failures: unknown[] = [];
    for (const skip of useSkipStore.getState().skips) {
      const automation = automations.find(({ id }) => id === skip.automationId);
      const isOnPlatform = held.some(({ id }) => id === skip.id);
      await settleOne(skip, automation, isOnPlatform).catch((error: unknown) =>
        failures.push(error),
      );
    }
    for (const { id, pause } of held)
      if (Date.now() > pause.to + KEPT_FOR) await platform.releaseSkip(id);
    if (failures.length > 0) throw new PlatformError(getFailure(failures[0]));
  }

  return {
    /** The platform holds the skip if it is asked to and can. Otherwise the app does. */
    skip: (run: PlannedRun, holder: OwnSkip['holder']) =>
      inTurn(async () => {
        await add(run, holder);
        await settle();
      }),
    takeBack: (skip: OwnSkip) =>
      inTurn(() => remove(useSkipStore.getState().skips.find(({ id }) => id === skip.id) ?? skip)),
    /** Does whatever has fallen due. Call it at every start, and each minute while a skip is open. */
    settle: () => inTurn(settle),
  };
}
