import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';

import { AlertBanner } from '@/features/shell';
import { useFormat } from '@/hooks/useFormat';
import { usePlanStore } from '@/store/planStore';
import { useLayout } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { WhileInFront } from '@/ui/WhileInFront';

import { useMapView } from '../../lib/useMapView';
import { Sky } from '../Sky';
import { MapScreenPhone } from './-Phone';
import { MapScreenTablet } from './-Tablet';
import { styles } from './MapScreen.styles';

const openEditor = () => router.push('/editor');

function EmptyMap() {
  const { t } = useFormat();
  // A home that never had a plan is still being set up, and the editor is the next step.
  useEffect(() => {
    if (usePlanStore.getState().plan === null) openEditor();
  }, []);
  return (
    <Screen title={t('shell.nav.map')}>
      <AlertBanner />
      <EmptyState icon="floor-plan" title={t('map.empty.title')} message={t('map.empty.message')}>
        <Button
          testID="open-editor"
          variant="filled"
          label={t('map.empty.action')}
          onPress={openEditor}
        />
      </EmptyState>
    </Screen>
  );
}

export function MapScreen() {
  const view = useMapView();
  const { hasSidePanel } = useLayout();
  if (view.floor.floors.length === 0) return <EmptyMap />;
  return (
    <View testID="map" style={styles.screen}>
      <WhileInFront>
        <StatusBar style={view.sceneScheme === 'dark' ? 'light' : 'dark'} />
      </WhileInFront>
      <Sky />
      {hasSidePanel ? <MapScreenTablet view={view} /> : <MapScreenPhone view={view} />}
    </View>
  );
}
