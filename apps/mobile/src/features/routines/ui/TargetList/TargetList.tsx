import { useState } from 'react';

import type { AccessoryAction, AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { Button } from '@/ui/Button';
import { PagedList } from '@/ui/PagedList';

import { canBeTarget, startTarget } from '../../lib/targets';
import { AccessoryPicker } from '../AccessoryPicker';
import { TargetListItem } from './-Item';

const PAGE = 20;

interface TargetListProps {
  /** One for each accessory. */
  actions: AccessoryAction[];
  /** No command is sent. */
  onChange(actions: AccessoryAction[]): void;
}

/** The states that a scene or an automation brings about, as siblings for the parent to space. */
export function TargetList({ actions, onChange }: TargetListProps) {
  const { t } = useFormat();
  const { live } = useSession();
  const [isPicking, setIsPicking] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  // What is added here stays in sight, however long the list was.
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const isAdded = ({ accessoryId }: AccessoryAction) => addedIds.includes(accessoryId);
  const chosen = new Set(actions.map(({ accessoryId }) => accessoryId));

  function add(info: AccessoryInfo) {
    const accessory = live.get(info.id);
    if (!accessory) return;
    onChange([...actions, { accessoryId: info.id, state: startTarget(accessory) }]);
    setAddedIds([...addedIds, info.id]);
    setOpenId(info.id);
  }

  const renderTarget = (action: AccessoryAction) => (
    <TargetListItem
      key={action.accessoryId}
      action={action}
      isOpen={action.accessoryId === openId}
      onToggle={() => setOpenId(action.accessoryId === openId ? null : action.accessoryId)}
      onChange={(state) => onChange(actions.map((it) => (it === action ? { ...it, state } : it)))}
      onRemove={() => onChange(actions.filter((it) => it !== action))}
    />
  );

  return (
    <>
      <PagedList
        items={actions.filter((it) => !isAdded(it))}
        pageSize={PAGE}
        renderItem={renderTarget}
      />
      {actions.filter(isAdded).map(renderTarget)}
      <Button
        testID="target-add"
        icon="plus"
        label={t('scenes.editor.addDevice')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <AccessoryPicker
          title={t('scenes.editor.addDevice')}
          accepts={(accessory) => canBeTarget(accessory) && !chosen.has(accessory.id)}
          onPick={add}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
