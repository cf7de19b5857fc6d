import { router } from 'expo-router';

import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { usePlan } from '@/hooks/useHome';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { canDraw } from '../../lib/scene/canDraw';
import { useViewParams } from '../../lib/useViewParams';
import { DrawBoundary } from '../DrawBoundary';
import { FlatFallback } from '../FlatFallback';
import { HouseView } from '../HouseView';

export function View3dScreen() {
  const { t } = useFormat();
  const { rooms } = usePlan();
  useViewParams();

  if (rooms.every(({ kind }) => kind === 'tray')) {
    return (
      <Screen title={t('view3d.title')} onBack={goBack}>
        <EmptyState
          testID="view3d-empty"
          icon="cube-outline"
          title={t('view3d.empty.title')}
          message={t('view3d.empty.message')}
        >
          <Button
            testID="view3d-open-editor"
            variant="filled"
            label={t('map.empty.action')}
            onPress={() => router.push('/editor')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!canDraw()) return <FlatFallback />;
  return (
    <DrawBoundary fallback={<FlatFallback />}>
      <HouseView />
    </DrawBoundary>
  );
}
