import { useState } from 'react';
import { View } from 'react-native';

import type { Scene } from '@/domain/routines/scene.typings';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

import { SceneButtonsScene } from './-Scene';
import { styles } from './SceneButtons.styles';

/** About one line on a phone. */
const FIRST_SCENES = 3;
const PAGE = 20;

export function SceneButtons({ scenes }: { scenes: Scene[] }) {
  const { t } = useFormat();
  const [count, setCount] = useState(FIRST_SCENES);
  const restCount = scenes.length - count;
  if (scenes.length === 0) return null;
  return (
    <View role="group" aria-label={t('rooms.scenes')} style={styles.scenes}>
      {scenes.slice(0, count).map((scene) => (
        <SceneButtonsScene key={scene.id} scene={scene} />
      ))}
      {restCount > 0 && (
        <Button
          testID="more-scenes"
          variant="text"
          label={`+${restCount}`}
          spokenLabel={`${t('rooms.scenes')}: ${t('rooms.more', { count: restCount })}`}
          onPress={() => setCount(count + PAGE)}
          style={styles.more}
        />
      )}
    </View>
  );
}
