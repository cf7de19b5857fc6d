import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Field } from '@/ui/Field';
import { IconButton } from '@/ui/IconButton';

import { styles } from '../OverviewScreen.styles';

export function OverviewScreenSearch(props: { text: string; onChange(text: string): void }) {
  const { text, onChange } = props;
  const { t } = useFormat();
  return (
    <View style={styles.search}>
      <Field
        isLabelHidden
        testID="room-search"
        role="searchbox"
        label={t('rooms.search')}
        placeholder={t('rooms.search')}
        value={text}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
        style={styles.field}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          variant="outlined"
          label={t('rooms.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}
