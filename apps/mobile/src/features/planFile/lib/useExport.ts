import type { Floorplan } from '@/domain/plan/plan.schema';
import { writeBackup } from '@/domain/planFile/backupFile';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { showToast } from '@/store/promptStore';

export function useExport(): (plan: Floorplan) => Promise<void> {
  const { t, date } = useFormat();
  const { files } = useServices();
  return async (plan) => {
    try {
      const text = writeBackup(plan, useHomeSettingsStore.getState());
      await files.share(`floorplan-${date(Date.now(), 'YYYY-MM-DD')}.json`, text);
    } catch {
      showToast({ text: t('planFile.exportFailed'), isProblem: true });
    }
  };
}
