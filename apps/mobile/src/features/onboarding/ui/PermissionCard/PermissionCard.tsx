import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';

import { SystemSettingsButton } from '../SystemSettingsButton';

interface PermissionCardProps {
  /** Who refused. */
  source: 'hub' | 'demo';
  /** Asks for another token, or has the demo home allow access. */
  onMend(): void;
  /** Offers the same token again: away from home, another hub can answer at the same address. */
  onRetry?(): void;
  /** Back to the first screen. */
  onLeave(): void;
}

export function PermissionCard({ source, onMend, onRetry, onLeave }: PermissionCardProps) {
  const { t } = useTranslation();
  return (
    <Notice>
      <Card role="alert" testID="permission-card">
        <EmptyState
          icon="shield-key-outline"
          title={t('onboarding.denied.title')}
          message={t(`onboarding.denied.${source}`)}
        >
          <Button
            testID="permission-mend"
            variant="filled"
            label={t(
              source === 'hub' ? 'onboarding.denied.anotherToken' : 'onboarding.denied.allow',
            )}
            onPress={onMend}
          />
          {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
          <SystemSettingsButton />
          <Button variant="text" label={t('onboarding.connection.switch')} onPress={onLeave} />
        </EmptyState>
      </Card>
    </Notice>
  );
}
