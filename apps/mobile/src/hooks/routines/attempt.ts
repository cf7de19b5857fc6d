import { i18n } from '@/copy/i18n';
import { getFailure } from '@/domain/platform/platformError';
import { ask, showToast } from '@/store/promptStore';
import { useSkipStore } from '@/store/routineStores';

import type { Session } from '../session';

/** Resolves false, after a toast that names the cause, if the work fails. */
export async function attempt(name: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    const reason = i18n.t(`failure.${getFailure(error)}`);
    showToast({ text: i18n.t('commands.failed', { name, reason }), isProblem: true });
    return false;
  }
}

/** Asks until the user first agrees, since a hub drops the comments in its file on every write. */
export async function askToWrite({ demo }: Session, purpose: 'skip' | 'edit'): Promise<boolean> {
  if (demo || useSkipStore.getState().mayWrite) return true;
  const answer = await ask({
    title: i18n.t(`automations.firstWrite.${purpose}.title`),
    message: i18n.t(`automations.firstWrite.${purpose}.message`),
    confirmLabel: i18n.t('automations.firstWrite.confirm'),
  });
  if (answer) await useSkipStore.save({ mayWrite: true });
  return answer !== null;
}
