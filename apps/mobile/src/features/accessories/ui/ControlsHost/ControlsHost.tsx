import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { listenForBack } from '@/hooks/backListener';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';
import { useAccessory } from '@/hooks/useAccessory';
import { useHomeRooms } from '@/hooks/useHome';
import { closeControls, usePromptStore } from '@/store/promptStore';
import { useLayout } from '@/theme';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Sheet } from '@/ui/Sheet';
import { SideSheet } from '@/ui/SideSheet';

import { useStateCaption } from '../../lib/useStateCaption';
import { AccessoryControls } from '../AccessoryControls';

function OpenControls({ accessory }: { accessory: LiveAccessory }) {
  const room = useHomeRooms().byAccessoryId.get(accessory.id);
  const caption = [room?.name, useStateCaption(accessory)].filter(Boolean).join(' · ');
  const Container = useLayout().hasSidePanel ? SideSheet : Sheet;
  useEffect(() => listenForBack(closeControls), []);
  return (
    <Container
      testID="accessory-controls"
      title={accessory.name}
      caption={caption}
      leading={<AccessoryBadge accessory={accessory} size={48} />}
      onClose={closeControls}
    >
      <AccessoryControls accessory={accessory} />
    </Container>
  );
}

/** Shows the controls that any screen has opened: in a sheet on a phone, at the side on a tablet. */
export function ControlsHost() {
  const accessory = useAccessory(usePromptStore((state) => state.controlsId ?? ''));
  const pathname = usePathname();
  useEffect(() => closeControls, [pathname]);
  return accessory && <OpenControls key={accessory.id} accessory={accessory} />;
}
