import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';

import type { AccessoryAction } from '@/domain/accessory/accessory.typings';
import { getFailure } from '@/domain/platform/platformError';
import { MAX_NAME_LENGTH, sceneDraftSchema } from '@/domain/routines/rule.schema';
import type { SceneDraft } from '@/domain/routines/scene.typings';
import { describeChange } from '@/hooks/format/describeChange';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

interface SaveSceneSheetProps {
  /** Under the title. */
  roomName: string;
  /** The room as it was when the sheet opened. */
  actions: AccessoryAction[];
  /** As typed so far. */
  name: string;
  /** On typing, and with nothing once the scene is saved. */
  onNameChange(name: string): void;
  /** Also after saving. */
  onClose(): void;
}

export function SaveSceneSheet(props: SaveSceneSheetProps) {
  const { roomName, actions, name, onNameChange, onClose } = props;
  const format = useFormat();
  const { t } = format;
  const { platform } = useSession();
  const { byId } = useDirectory();
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const [hasTried, setHasTried] = useState(false);
  const saving = useMutation({
    mutationFn: (draft: SceneDraft) => platform.saveScene(draft),
    onSuccess(_, draft) {
      showToast({ text: t('rooms.scene.saved', { name: draft.name }) });
      onNameChange('');
      onClose();
    },
  });

  const kept = actions.filter(({ accessoryId }) => !leftOut[accessoryId]);
  const draft = v.safeParse(sceneDraftSchema, { id: null, name, actions: kept });
  const isNameBad = hasTried && !v.is(sceneDraftSchema.entries.name, name);

  function save() {
    setHasTried(true);
    if (draft.success && !saving.isPending) saving.mutate(draft.output);
  }

  return (
    <Sheet testID="save-scene" title={t('rooms.scene.title')} caption={roomName} onClose={onClose}>
      <Field
        testID="room-scene-name"
        label={t('rooms.scene.name')}
        value={name}
        error={isNameBad ? t('rooms.scene.badName', { max: MAX_NAME_LENGTH }) : null}
        returnKeyType="done"
        onChangeText={onNameChange}
        onSubmitEditing={save}
      />
      <View>
        {actions.map(({ accessoryId, state }) => {
          const title = byId.get(accessoryId)?.name ?? '';
          const isKept = !leftOut[accessoryId];
          return (
            <Row
              key={accessoryId}
              title={title}
              caption={describeChange(state, format)}
              trailing={
                <IconButton
                  role="checkbox"
                  label={t('rooms.scene.include', { name: title })}
                  aria-checked={isKept}
                  icon={isKept ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  tone={isKept ? 'accent' : 'muted'}
                  onPress={() => setLeftOut({ ...leftOut, [accessoryId]: isKept })}
                />
              }
            />
          );
        })}
      </View>
      {saving.isError && (
        <Banner
          tint="danger"
          icon="alert-circle-outline"
          text={t(`failure.${getFailure(saving.error)}`)}
        />
      )}
      <Button
        testID="room-scene-save"
        variant="filled"
        label={t('common.save')}
        disabled={kept.length === 0}
        isBusy={saving.isPending}
        onPress={save}
      />
    </Sheet>
  );
}
