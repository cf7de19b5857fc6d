import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';

export function UnknownRouteScreen() {
  const { t } = useTranslation();
  return (
    <Notice>
      <EmptyState icon="map-marker-question-outline" title={t('shell.notFound')}>
        <Button variant="filled" label={t('shell.toMap')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Notice>
  );
}
