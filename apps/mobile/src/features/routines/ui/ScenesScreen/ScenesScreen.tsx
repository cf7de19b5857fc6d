import { router } from 'expo-router';

import type { Scene } from '@/domain/routines/scene.typings';
import { useFormat } from '@/hooks/useFormat';
import { useScenes } from '@/hooks/useScenes';
import { Row } from '@/ui/Row';

import { RoutinesScreen } from '../RoutinesScreen';
import { RunButton } from '../RunButton';

export function ScenesScreen() {
  const { t } = useFormat();
  const query = useScenes();

  function describe({ memberIds, editable }: Scene) {
    const members = memberIds
      ? t('scenes.devices', { count: memberIds.length })
      : t('scenes.unknownMembers');
    return editable ? members : `${members} · ${t('scenes.readOnly')}`;
  }

  const renderRow = (scene: Scene) => (
    <Row
      key={scene.id}
      testID={`scene-${scene.id}`}
      title={scene.name}
      caption={describe(scene)}
      trailing={<RunButton scene={scene} />}
      onPress={() => router.push({ pathname: '/scene', params: { id: scene.id } })}
    />
  );

  return (
    <RoutinesScreen list="scenes" query={query} routines={query.data ?? []} renderRow={renderRow} />
  );
}
