import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEMO_HOME_ID } from '@/domain/platform/demo.typings';
import { selectHome, useHubsStore } from '@/store/connectionStore';
import { useLayout } from '@/theme';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { useSelectedHub } from '../../lib/useSelectedHub';
import { SignInFlow } from '../SignInFlow';
import { WelcomePicture } from './-Picture';
import { styles } from './Welcome.styles';

/** The first screen. It asks straight for the token of a selected hub that has none. */
export function Welcome() {
  const { t } = useTranslation();
  const hubs = useHubsStore((state) => state.hubs);
  const tokenless = useSelectedHub();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const { hasSidePanel: isWide } = useLayout();

  if (tokenless) return <SignInFlow known={tokenless} onLeave={() => void selectHome(null)} />;
  if (isSigningIn) return <SignInFlow onLeave={() => setIsSigningIn(false)} />;
  return (
    <Notice>
      <View style={isWide ? styles.wide : styles.narrow}>
        <View style={[styles.picture, isWide && styles.half]}>
          <WelcomePicture />
        </View>
        <View style={[styles.words, isWide && styles.half]}>
          <Text variant="title" role="heading" aria-level={1}>
            {t('onboarding.title')}
          </Text>
          <Text tone="muted">{t('onboarding.intro')}</Text>
          <View style={styles.choices}>
            {hubs.map(({ homeId, name }) => (
              <Button
                key={homeId}
                testID="known-home"
                icon="home-outline"
                label={t('onboarding.openKnown', { name })}
                onPress={() => void selectHome(homeId)}
              />
            ))}
            <Button
              testID="start-hub"
              variant="filled"
              label={t('onboarding.startHub')}
              onPress={() => setIsSigningIn(true)}
            />
            <Button
              testID="start-demo"
              label={t('onboarding.startDemo')}
              onPress={() => void selectHome(DEMO_HOME_ID)}
            />
          </View>
          <Text variant="caption" tone="muted">
            {t('onboarding.privacy')}
          </Text>
        </View>
      </View>
    </Notice>
  );
}
