import { useCallback, useMemo, useState } from 'react';

import { isSceneActive } from '@/domain/rooms/roomActions';
import type { Scene } from '@/domain/routines/scene.typings';
import type { Select } from '@/hooks/live/watchSelection';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';
import { usePalette } from '@/theme';
import { Button } from '@/ui/Button';

import { styles } from '../SceneButtons.styles';

/** Runs a scene, and is marked while the home is as that scene would set it. */
export function SceneButtonsScene({ scene }: { scene: Scene }) {
  const { id, name, actions } = scene;
  const { t } = useFormat();
  const palette = usePalette();
  const commands = useCommands();
  const [isRunning, setIsRunning] = useState(false);
  const ids = useMemo(() => actions?.map(({ accessoryId }) => accessoryId) ?? [], [actions]);
  const select = useCallback<Select<boolean>>((_, get) => isSceneActive(scene, get), [scene]);
  const isActive = useAccessories(ids, select);

  async function run() {
    setIsRunning(true);
    if (await commands.runScene(scene)) showToast({ text: t('scenes.ran', { name }) });
    setIsRunning(false);
  }

  return (
    <Button
      testID={`room-scene-${id}`}
      icon={isActive ? 'check' : 'play-outline'}
      label={name}
      spokenLabel={t(isActive ? 'rooms.scene.active' : 'scenes.runNamed', { name })}
      isBusy={isRunning}
      onPress={() => void run()}
      style={[
        styles.scene,
        isActive && { backgroundColor: palette.accentTint, borderColor: palette.accent },
      ]}
    />
  );
}
