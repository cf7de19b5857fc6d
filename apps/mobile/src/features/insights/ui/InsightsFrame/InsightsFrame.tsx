import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';

const VIEWS = ['environment', 'insights', 'assistant'] as const;

interface InsightsFrameProps {
  /** The one in front. */
  view: (typeof VIEWS)[number];
  /** Its sections. */
  children: ReactNode;
}

/** What the three screens of the Insights destination share. */
export function InsightsFrame({ view, children }: InsightsFrameProps) {
  const { t } = useFormat();
  return (
    <Screen testID={view} title={t('insights.title')}>
      <Segmented
        isTabs
        label={t('insights.title')}
        options={VIEWS.map((value) => ({
          value,
          label: t(`insights.views.${value}`),
          testID: `insights-${value}`,
        }))}
        value={view}
        onChange={(value) => router.navigate(`/${value}`)}
      />
      {children}
    </Screen>
  );
}
