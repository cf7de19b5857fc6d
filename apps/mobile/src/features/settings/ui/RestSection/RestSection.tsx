import { router } from 'expo-router';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useRestStore } from '@/store/restStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { TimeField } from '@/ui/TimeField';

import { styles } from './RestSection.styles';

const IDLE_MINUTES = [1, 2, 5, 10, 30, null];

export function RestSection() {
  const { t, uses24Hours } = useFormat();
  const settings = useRestStore();
  return (
    <Section title={t('rest.settings.title')} caption={t('rest.settings.caption')}>
      <Card>
        <Text variant="label">{t('rest.settings.idle')}</Text>
        <Segmented
          label={t('rest.settings.idle')}
          value={settings.restIdleMin}
          onChange={(restIdleMin) => void useRestStore.save({ restIdleMin })}
          options={IDLE_MINUTES.map((count) => ({
            value: count,
            label: count === null ? t('rest.settings.never') : t('common.minutes', { count }),
            testID: `rest-idle-${count ?? 'never'}`,
          }))}
        />
        <View style={styles.times}>
          {(['nightStart', 'nightEnd'] as const).map((edge) => (
            <TimeField
              key={edge}
              testID={`rest-${edge}`}
              label={t(`rest.settings.${edge}`)}
              value={settings[edge]}
              uses24Hours={uses24Hours}
              onChange={(time) => void useRestStore.save({ [edge]: time })}
            />
          ))}
        </View>
        {settings.nightStart === settings.nightEnd && (
          <Text variant="caption" tone="muted">
            {t('rest.settings.noNight')}
          </Text>
        )}
        <Button
          testID="rest-show"
          label={t('rest.settings.show')}
          onPress={() => router.navigate('/rest')}
        />
      </Card>
    </Section>
  );
}
