import type { Automation } from '@/domain/routines/automation.typings';

import { describeChange } from '../format/describeChange';
import { useFormat } from '../useFormat';
import { useDirectory } from '../useHome';
import { useScenes } from '../useScenes';

/** A line for each thing that an automation is known to do. */
export function useStepLines({ sceneIds, actions }: Automation): string[] {
  const format = useFormat();
  const { t } = format;
  const { byId } = useDirectory();
  const scenes = useScenes().data ?? [];
  return [
    ...scenes
      .filter(({ id }) => sceneIds.includes(id))
      .map(({ name }) => t('automations.rule.scene', { name })),
    ...actions.map(({ accessoryId, state }) =>
      t('ribbon.command', {
        name: byId.get(accessoryId)?.name ?? t('ribbon.goneAccessory'),
        state: describeChange(state, format).toLowerCase(),
      }),
    ),
  ];
}
