import { router } from 'expo-router';
import { View } from 'react-native';

import { PendingSuggestions } from '@/features/suggestions';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

import { AssistantGate } from '../AssistantGate';
import { styles } from './AssistantPanel.styles';

/** The body of the map's AI tab. The rules' suggestions need no provider. */
export function AssistantPanel() {
  const { t } = useFormat();
  return (
    <View style={styles.panel}>
      <AssistantGate>
        <Button
          testID="ai-open-chat"
          icon="creation"
          label={t('assistant.open')}
          onPress={() => router.navigate('/assistant')}
        />
      </AssistantGate>
      <PendingSuggestions />
    </View>
  );
}
