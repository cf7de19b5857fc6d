import { describeSecurity } from '@/hooks/format/describeSecurity';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useSecurityStatus } from '@/hooks/useSecurity';
import { useLink } from '@/hooks/useSession';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ScreenHeader } from '@/ui/ScreenHeader';

interface TitleProps {
  /** Rooms are being reordered. */
  isArranging: boolean;
  /** The button beside the title. */
  onArrangingChange(isArranging: boolean): void;
}

function useCaption(): string {
  const format = useFormat();
  const { t } = format;
  const link = useLink();
  const { rooms } = useHomeRooms();
  const { status, accessories } = useDirectory();
  const security = describeSecurity(useSecurityStatus(), format);
  if (link === 'lost' || status === 'failed') return t('common.notConnected');
  if (status === 'loading') return t('common.loading');
  return [
    rooms.length > 0 && t('rooms.count', { count: rooms.length }),
    // What is open has a chip of its own.
    security.tone === 'success' ? security.text : t('rooms.devices', { count: accessories.length }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function OverviewScreenTitle({ isArranging, onArrangingChange }: TitleProps) {
  const { t } = useFormat();
  const caption = useCaption();
  const canArrange = useHomeRooms().rooms.length > 1;
  const toggle = { testID: 'arrange-rooms', onPress: () => onArrangingChange(!isArranging) };
  const button = isArranging ? (
    <Button {...toggle} variant="filled" label={t('common.done')} />
  ) : (
    <IconButton
      {...toggle}
      variant="outlined"
      icon="swap-vertical"
      label={t('rooms.arrange.start')}
    />
  );
  return (
    <ScreenHeader
      title={t('rooms.title')}
      caption={isArranging ? t('rooms.arrange.hint') : caption}
      action={canArrange && button}
    />
  );
}
