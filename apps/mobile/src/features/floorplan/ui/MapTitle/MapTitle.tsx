import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { usePalette } from '@/theme';
import { Text } from '@/ui/Text';

import { useHomeSentence } from '../../lib/useHomeSentence';
import { styles } from './MapTitle.styles';

function Sentence() {
  return (
    <Text
      testID="home-sentence"
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
    >
      {useHomeSentence()}
    </Text>
  );
}

export function MapTitle() {
  const { t } = useFormat();
  const { name } = useHome();
  const { demo } = useSession();
  const backgroundColor = usePalette().accentTint;
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name || t('map.home')}
        </Text>
        {demo && (
          <View style={[styles.tag, { backgroundColor }]}>
            <Text variant="tag" tone="accent">
              {t('shell.demo')}
            </Text>
          </View>
        )}
      </View>
      <Sentence />
    </View>
  );
}
