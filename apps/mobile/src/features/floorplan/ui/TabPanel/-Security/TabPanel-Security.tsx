import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isSecurityDevice } from '@/domain/security/securityStatus';
import { FINE, getUrgency } from '@/domain/security/urgency';
import { AccessoryRow } from '@/features/accessories';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useAccessoryIds, useHomeRooms } from '@/hooks/useHome';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/Section';

import { useUnknownStatus } from '../../../lib/useTabStatus';
import { TabPanelMore } from '../-More';
import { MOST_ROWS } from '../TabPanel.const';

function sortOut(accessories: Accessory[]) {
  const ranked = accessories
    .map((accessory) => ({ id: accessory.id, urgency: getUrgency(accessory) }))
    .sort((a, b) => a.urgency - b.urgency)
    .slice(0, MOST_ROWS);
  const pick = (isFine: boolean) =>
    ranked.filter(({ urgency }) => (urgency === FINE) === isFine).map(({ id }) => id);
  return { attention: pick(false), fine: pick(true) };
}

/** Of the whole home, the most urgent first. */
export function TabPanelSecurity() {
  const { t } = useFormat();
  const { byAccessoryId } = useHomeRooms();
  const ids = useAccessoryIds(isSecurityDevice);
  const groups = useAccessories(ids, sortOut);
  const unknown = useUnknownStatus();
  if (unknown) return <EmptyState icon="shield-off-outline" title={unknown.text} />;
  if (ids.length === 0) {
    return (
      <EmptyState
        icon="shield-outline"
        title={t('map.noSecurity')}
        message={t('map.noSecurityHint')}
      />
    );
  }
  return (
    <>
      {(['attention', 'fine'] as const)
        .filter((group) => groups[group].length > 0)
        .map((group) => (
          <Section key={group} title={t(`map.${group}`)}>
            {groups[group].map((id) => (
              <AccessoryRow key={id} id={id} place={byAccessoryId.get(id)?.name} />
            ))}
          </Section>
        ))}
      <TabPanelMore count={ids.length - MOST_ROWS} />
    </>
  );
}
