import type { Draft } from '@/domain/editor/editor.typings';
import { storePlan } from '@/hooks/storePlan';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { usePlanStore } from '@/store/planStore';
import { showToast } from '@/store/promptStore';

/** Stores a plan in place of the saved one, and offers to take that back. */
export async function replacePlan({ plan, settings }: Draft, message: string): Promise<void> {
  const before = { plan: usePlanStore.getState().plan, settings: useHomeSettingsStore.getState() };
  function restore() {
    void storePlan(before.plan);
    if (settings) void useHomeSettingsStore.save(before.settings);
  }

  if (!(await storePlan(plan))) return;
  if (settings) await useHomeSettingsStore.save(settings);
  showToast({ text: message, onUndo: restore });
}
