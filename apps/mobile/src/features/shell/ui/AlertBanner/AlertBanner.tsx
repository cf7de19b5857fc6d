import type { HomeAlert } from '@/domain/security/securityStatus';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useAlerts } from '@/hooks/useSecurity';
import { useCommands } from '@/hooks/useSession';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

import { useViewSensors } from '../../lib/useViewSensors';

const ICONS = {
  alarm: 'shield-alert',
  countdown: 'shield-alert',
  smoke: 'fire-alert',
  leak: 'water-alert',
} as const;

interface AlertBannerProps {
  /** In place of going to the map's Security tab. */
  onViewSensors?(alert: HomeAlert): void;
}

/** One banner for each kind of alert that is raised anywhere in the home, and nothing otherwise. */
export function AlertBanner({ onViewSensors }: AlertBannerProps) {
  const { t } = useFormat();
  const alerts = useAlerts();
  const { byId } = useDirectory();
  const { byAccessoryId } = useHomeRooms();
  const commands = useCommands();
  const viewOnMap = useViewSensors();

  const getPlace = ({ accessoryId, kind }: HomeAlert) =>
    (kind === 'smoke' || kind === 'leak' ? byAccessoryId.get(accessoryId)?.name : undefined) ??
    byId.get(accessoryId)?.name;
  const firstOfKind = alerts.filter(
    (alert) => alerts.find(({ kind }) => kind === alert.kind) === alert,
  );

  return firstOfKind.map((alert) => (
    <Banner
      key={alert.kind}
      testID="alert-banner"
      tint="danger"
      icon={ICONS[alert.kind]}
      text={t(`security.alert.${alert.kind}`)}
      detail={[...new Set(alerts.filter(({ kind }) => kind === alert.kind).map(getPlace))].join(
        ', ',
      )}
    >
      <Button
        testID="view-sensors"
        label={t('security.viewSensors')}
        onPress={() => (onViewSensors ?? viewOnMap)(alert)}
      />
      {(alert.kind === 'alarm' || alert.kind === 'countdown') && (
        <Button
          testID="disarm"
          variant="filled"
          label={t('security.disarm')}
          onPress={() => void commands.send(alert.accessoryId, { alarm: 'disarmed' }, 'alarm')}
        />
      )}
    </Banner>
  ));
}
