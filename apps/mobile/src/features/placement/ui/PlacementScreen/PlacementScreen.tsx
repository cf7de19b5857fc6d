import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { subtract } from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';
import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import type { ViewportHandle } from '@/ui/Viewport';
import { Workbench } from '@/ui/Workbench';

import { useCarrying, type Carrying } from '../../lib/useCarrying';
import { usePlacementFlow } from '../../lib/usePlacementFlow';
import { DeviceDot } from '../DeviceDot';
import { styles } from '../placement.styles';
import { PlacementMap } from '../PlacementMap';
import { PlacementPanel } from '../PlacementPanel';

function DoneButton() {
  const { t } = useFormat();
  return (
    <Button
      testID="placement-done"
      variant="filled"
      label={t('common.done')}
      onPress={() => router.dismissTo('/')}
    />
  );
}

/** A device on its way from the list. `origin` is where its parent lies in the window. */
function Ghost({ carrying, origin }: { carrying: Carrying; origin: Point }) {
  const carried = useStore(carrying, (now) => (now?.from === 'list' ? now : null));
  return (
    carried && (
      <DeviceDot isInHand accessory={carried.accessory} {...subtract(carried.at, origin)} />
    )
  );
}

function GuidedPlacement() {
  const { t } = useFormat();
  const flow = usePlacementFlow();
  const carrying = useCarrying();
  const root = useRef<View>(null);
  const canvas = useRef<View>(null);
  const viewport = useRef<ViewportHandle>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  function drop(accessoryId: string, at: Point) {
    canvas.current?.measure((_x, _y, width, height, left, top) => {
      const { x, y } = subtract(at, { x: left, y: top });
      const isOverPlan = x >= 0 && y >= 0 && x <= width && y <= height;
      if (isOverPlan && viewport.current)
        flow.place(accessoryId, viewport.current.toPlan({ x, y }));
    });
  }

  return (
    <View
      ref={root}
      style={styles.fill}
      onLayout={() => root.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }))}
    >
      <Workbench
        testID="placement"
        title={t('placement.heading')}
        caption={t('placement.step', { position: flow.index + 1, total: flow.stepCount })}
        onBack={() => goBack()}
        action={
          <>
            <IconButton
              testID="placement-undo"
              icon="undo"
              label={t('editor.undo')}
              disabled={!flow.canUndo}
              onPress={flow.undo}
            />
            <DoneButton />
          </>
        }
        panel={<PlacementPanel flow={flow} carrying={carrying} onDrop={drop} />}
      >
        <View ref={canvas} collapsable={false} style={styles.fill}>
          <PlacementMap flow={flow} carrying={carrying} viewport={viewport} />
        </View>
      </Workbench>
      <Ghost carrying={carrying} origin={origin} />
    </View>
  );
}

export function PlacementScreen() {
  const { t } = useFormat();
  const isDrawn = usePlan().rooms.length > 0;
  const { status, accessories } = useDirectory();
  if (isDrawn && accessories.length > 0) return <GuidedPlacement />;

  const noDevices = status === 'ready' ? 'noDevices' : 'loading';
  return (
    <Screen title={t('placement.title')} onBack={() => goBack()}>
      <EmptyState icon="floor-plan" title={t(`placement.empty.${isDrawn ? noDevices : 'noRooms'}`)}>
        {isDrawn ? (
          <DoneButton />
        ) : (
          <Button
            variant="filled"
            label={t('planFile.edit')}
            onPress={() => router.replace('/editor')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
