import { View } from 'react-native';

import { isPending } from '@/domain/suggestions/ledger';
import type { Suggestion } from '@/domain/suggestions/suggestion.schema';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { getSuggestionIcon } from '../../lib/suggestionIcon';
import { useSuggestion } from '../../lib/useSuggestion';
import { styles } from './SuggestionCard.styles';

interface SuggestionCardProps {
  /** Pending or answered. */
  suggestion: Suggestion;
  /** Before it leaves for another screen. */
  onLeave?(): void;
}

export function SuggestionCard({ suggestion, onLeave }: SuggestionCardProps) {
  const { t } = useFormat();
  const { words, room, isBusy, apply, dismiss, restore } = useSuggestion(suggestion);
  const { status, evidence, source, subject } = suggestion;
  const isOpen = isPending(suggestion, useNow());
  const applyLabel = words.action ?? t('common.done');

  return (
    <Card testID={`suggestion-${source === 'ai' ? 'ai' : subject}`}>
      <View style={styles.head}>
        <Icon name={getSuggestionIcon(evidence)} tone={isOpen ? 'accent' : 'muted'} />
        <View style={styles.words}>
          <Text variant="name">{words.title}</Text>
          {source === 'ai' && room !== undefined && <Text variant="caption">{room}</Text>}
          {words.grounds !== '' && (
            <Text variant="caption" tone="muted">
              {words.grounds}
            </Text>
          )}
        </View>
        {!isOpen && (
          <Text variant="label" tone={status === 'applied' ? 'success' : 'muted'}>
            {t(`insights.status.${status === 'new' ? 'expired' : status}`)}
          </Text>
        )}
      </View>
      {isOpen && (
        <View style={styles.buttons}>
          <Button
            testID="suggestion-apply"
            label={applyLabel}
            spokenLabel={`${applyLabel}, ${words.title}`}
            isBusy={isBusy}
            style={styles.apply}
            onPress={() => {
              if (evidence.rule === 'nightLight') onLeave?.();
              void apply();
            }}
          />
          <Button
            testID="suggestion-dismiss"
            variant="text"
            label={t('insights.dismiss')}
            spokenLabel={`${t('insights.dismiss')}, ${words.title}`}
            disabled={isBusy}
            onPress={dismiss}
          />
        </View>
      )}
      {status === 'dismissed' && (
        <View style={styles.buttons}>
          <Button
            testID="suggestion-restore"
            variant="text"
            label={t('insights.restore')}
            spokenLabel={`${t('insights.restore')}, ${words.title}`}
            onPress={restore}
          />
        </View>
      )}
    </Card>
  );
}
