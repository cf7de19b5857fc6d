import { findAlertSource } from '@/domain/security/alertSource';
import { isSecurityDevice, type HomeAlert } from '@/domain/security/securityStatus';
import { useAccessoryIds, useHomeRooms, usePlan } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { useShowOnMap } from '@/hooks/useShowOnMap';

/** Goes to the Security tab, on the floor where an alert was raised. */
export function useViewSensors(): (alert: HomeAlert) => void {
  const { live } = useSession();
  const ids = useAccessoryIds(isSecurityDevice);
  const { placements } = usePlan();
  const { byAccessoryId } = useHomeRooms();
  const showOnMap = useShowOnMap();

  return (alert) => {
    const sourceId = findAlertSource(alert, live.getAll(ids));
    const place =
      placements.find(({ accessoryId, hidden }) => accessoryId === sourceId && !hidden) ??
      byAccessoryId.get(sourceId);
    showOnMap({ tab: 'security', floorLevel: place?.floorLevel ?? null });
  };
}
