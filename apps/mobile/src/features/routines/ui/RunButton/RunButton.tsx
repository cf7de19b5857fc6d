import { useState } from 'react';

import type { Scene } from '@/domain/routines/scene.typings';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';
import { Button } from '@/ui/Button';

/** Runs a scene as it is saved. */
export function RunButton({ scene }: { scene: Scene }) {
  const { t } = useFormat();
  const commands = useCommands();
  const [isRunning, setIsRunning] = useState(false);

  async function run() {
    setIsRunning(true);
    if (await commands.runScene(scene)) showToast({ text: t('scenes.ran', { name: scene.name }) });
    setIsRunning(false);
  }

  return (
    <Button
      testID={`run-${scene.id}`}
      icon="play"
      label={t('scenes.run')}
      spokenLabel={t('scenes.runNamed', { name: scene.name })}
      isBusy={isRunning}
      onPress={() => void run()}
    />
  );
}
