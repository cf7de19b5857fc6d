import { updateItem } from '@/domain/editor/partEdits';
import type { Furniture } from '@/domain/plan/plan.schema';
import { FURNITURE_SIZE_M } from '@/domain/plan/validateRoom';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';

import { useEditor } from '../../lib/useEditor';
import { AngleMeasure, Measure } from '../Measure';
import { PanelHeading } from '../PanelHeading';

export function FurniturePanel({ item }: { item: Furniture }) {
  const { t } = useFormat();
  const { edit } = useEditor();
  const update = (change: Partial<Furniture>) =>
    edit((plan) => updateItem(plan, 'furniture', item.id, change));
  return (
    <>
      <PanelHeading title={t(`editor.furniture.${item.kind}`)}>
        <IconButton
          icon="rotate-right"
          variant="outlined"
          label={t('editor.turn')}
          onPress={() => update({ rotationDeg: (item.rotationDeg + 90) % 360 })}
        />
      </PanelHeading>
      <Measure
        label={t('editor.width')}
        value={item.width}
        {...FURNITURE_SIZE_M}
        onChange={(width) => update({ width })}
      />
      <Measure
        label={t('editor.depth')}
        value={item.depth}
        {...FURNITURE_SIZE_M}
        onChange={(depth) => update({ depth })}
      />
      <AngleMeasure
        label={t('editor.angle')}
        value={item.rotationDeg}
        onChange={(rotationDeg) => update({ rotationDeg })}
      />
    </>
  );
}
