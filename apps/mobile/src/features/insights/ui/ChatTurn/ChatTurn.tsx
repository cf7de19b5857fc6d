import { View } from 'react-native';

import { SuggestionCard } from '@/features/suggestions';
import { useFormat } from '@/hooks/useFormat';
import { useSuggestionStore } from '@/store/suggestionStore';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import type { Turn } from '../../lib/useChat';
import { styles } from './ChatTurn.styles';

export function ChatTurn({ question, answer, suggestionIds, dropped }: Turn) {
  const { t } = useFormat();
  const ledger = useSuggestionStore((state) => state.ledger);
  const cards = suggestionIds.flatMap((id) => ledger.find((each) => each.id === id) ?? []);
  return (
    <View style={styles.turn}>
      <Card tint="accent" style={styles.question}>
        <Text>{question}</Text>
      </Card>
      {answer !== '' && (
        <Text testID="ai-answer" selectable>
          {answer}
        </Text>
      )}
      {cards.map((suggestion) => (
        <SuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
      {dropped > 0 && (
        <Text testID="ai-dropped" variant="caption" tone="warning">
          {t('assistant.chat.dropped', { count: dropped })}
        </Text>
      )}
    </View>
  );
}
