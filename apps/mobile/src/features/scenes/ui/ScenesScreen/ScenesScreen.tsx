import { router } from 'expo-router';

import type { Scene } from '@/domain/routines/scene.typings';
import { ListState, RoutinesScreen } from '@/features/routines';
import { useFormat } from '@/hooks/useFormat';
import { useScenes } from '@/hooks/useScenes';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';

import { RunButton } from '../RunButton';

export function ScenesScreen() {
  const { t } = useFormat();
  const query = useScenes();
  const scenes = query.data;

  function describe({ memberIds, editable }: Scene) {
    const members = memberIds
      ? t('scenes.devices', { count: memberIds.length })
      : t('scenes.unknownMembers');
    return editable ? members : `${members} · ${t('scenes.readOnly')}`;
  }

  return (
    <RoutinesScreen list="scenes">
      {!scenes && <ListState query={query} />}
      {scenes?.length === 0 && (
        <EmptyState
          icon="play-circle-outline"
          title={t('scenes.empty.title')}
          message={t('scenes.empty.message')}
        />
      )}
      {!!scenes?.length && (
        <Card>
          {scenes.map((scene) => (
            <Row
              key={scene.id}
              testID={`scene-${scene.id}`}
              title={scene.name}
              caption={describe(scene)}
              trailing={<RunButton scene={scene} />}
              onPress={() => router.push({ pathname: '/scene', params: { id: scene.id } })}
            />
          ))}
        </Card>
      )}
    </RoutinesScreen>
  );
}
