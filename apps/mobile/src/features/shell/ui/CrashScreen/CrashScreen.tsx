import { router, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { SchemeContext } from '@/theme';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

/** It may stand in for the providers themselves, so it relies on none. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void hideAsync(), []);

  async function goToMap() {
    await retry();
    router.replace('/');
  }

  return (
    <SchemeContext value={scheme}>
      <Notice testID="crash">
        <EmptyState
          icon="home-alert-outline"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
        >
          <Button variant="filled" label={t('shell.toMap')} onPress={() => void goToMap()} />
          <Button label={t('common.retry')} onPress={() => void retry()} />
        </EmptyState>
        <Text variant="small" tone="muted" selectable>
          {error.message}
        </Text>
      </Notice>
    </SchemeContext>
  );
}
