import type { Floorplan } from '@/domain/plan/plan.schema';
import type { PlanImport } from '@/domain/planFile/planFile.typings';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import type { ChosenFile } from '../../lib/useImport';
import { ImportSheetPreview } from './-Preview';

interface ImportSheetProps {
  /** The file that was picked. */
  chosen: ChosenFile;
  /** The plan that it would replace. */
  current: Floorplan;
  /** The user accepted the file. The sheet closes next. */
  onConfirm(imported: PlanImport): void;
  /** With or without importing. */
  onClose(): void;
}

/** What a file holds and would replace, or why it is refused. */
export function ImportSheet({ chosen, current, onConfirm, onClose }: ImportSheetProps) {
  const { t } = useFormat();
  const { name, result } = chosen;

  if ('cause' in result) {
    return (
      <Sheet title={t('planFile.refusedTitle')} caption={name} onClose={onClose}>
        <Banner
          testID="plan-import-refused"
          icon="alert-circle-outline"
          tint="danger"
          text={t(`planFile.refused.${result.cause}`, { subject: result.subject })}
          detail={t('planFile.nothingChanged')}
        />
        <Button label={t('common.ok')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('planFile.previewTitle')}
      caption={name}
      onClose={onClose}
      testID="plan-import-preview"
    >
      <ImportSheetPreview imported={result} current={current} />
      <Button
        testID="plan-import-confirm"
        variant="filled"
        label={t(current.rooms.length > 0 ? 'planFile.replace' : 'planFile.use')}
        onPress={() => {
          onConfirm(result);
          onClose();
        }}
      />
    </Sheet>
  );
}
