import type { ReactNode } from 'react';

import { MOST_ACCESSORIES } from '@/domain/home/limits';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { selectHome } from '@/store/connectionStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';

/** Nothing of a home shows while it is too large. It opens by itself once it is not. */
export function SizeGate({ children }: { children: ReactNode }) {
  const { t, number } = useFormat();
  const { refusedCount } = useDirectory();
  if (refusedCount === undefined) return children;

  const counts = { has: number(refusedCount), most: number(MOST_ACCESSORIES) };
  return (
    <Notice>
      <Card role="alert" testID="too-large">
        <EmptyState
          icon="home-alert-outline"
          title={t('onboarding.tooLarge.title')}
          message={t('onboarding.tooLarge.message', counts)}
        >
          <Button label={t('onboarding.connection.switch')} onPress={() => void selectHome(null)} />
        </EmptyState>
      </Card>
    </Notice>
  );
}
