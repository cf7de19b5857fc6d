import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useHomeInfoStore } from '@/store/homeStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { Section } from '@/ui/Section';
import { SIGNED_KEYPAD } from '@/ui/signedKeypad';
import { Text } from '@/ui/Text';

import { useLocationForm } from '../../lib/useLocationForm';
import { styles } from './LocationSection.styles';

export function LocationSection() {
  const { t } = useFormat();
  const { search, isEdited, getField, save, locate, reset } = useLocationForm();
  const isOwn = useHomeInfoStore(({ ownLocation }) => ownLocation !== null);
  const platformHasOne = useHomeInfoStore(({ home }) => !!home?.location);
  const fallback = platformHasOne ? 'platform' : 'none';

  return (
    <Section
      title={t('ribbon.location.title')}
      caption={t(`ribbon.location.source.${isOwn ? 'own' : fallback}`)}
    >
      <Card>
        <View style={styles.line}>
          {(['latitude', 'longitude'] as const).map((axis) => (
            <Field
              {...getField(axis)}
              key={axis}
              testID={axis}
              keyboardType={SIGNED_KEYPAD}
              onSubmitEditing={save}
              style={styles.field}
            />
          ))}
        </View>
        {(search === 'denied' || search === 'unavailable') && (
          <Text variant="caption" tone="warning" role="alert">
            {t(`ribbon.location.${search}`)}
          </Text>
        )}
        <View style={styles.line}>
          {isEdited && (
            <Button testID="location-save" label={t('ribbon.location.save')} onPress={save} />
          )}
          <Button
            testID="location-locate"
            icon="crosshairs-gps"
            label={t('ribbon.location.locate')}
            isBusy={search === 'running'}
            onPress={() => void locate()}
          />
          {isOwn && platformHasOne && (
            <Button variant="text" label={t('ribbon.location.reset')} onPress={reset} />
          )}
        </View>
      </Card>
    </Section>
  );
}
