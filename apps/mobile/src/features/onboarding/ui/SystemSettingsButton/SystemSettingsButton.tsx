import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button } from '@/ui/Button';

/** A page cannot open its browser's settings, so there it shows nothing. */
export function SystemSettingsButton() {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return null;
  return (
    <Button label={t('onboarding.denied.settings')} onPress={() => void Linking.openSettings()} />
  );
}
