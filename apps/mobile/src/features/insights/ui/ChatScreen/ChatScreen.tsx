import { View } from 'react-native';

import { AssistantGate } from '@/features/assistant';
import { useAiClient } from '@/hooks/useAiClient';
import { useFormat } from '@/hooks/useFormat';
import { useLink } from '@/hooks/useSession';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';

import { useChat } from '../../lib/useChat';
import { useHomeSummary } from '../../lib/useHomeSummary';
import { ChatTurn } from '../ChatTurn';
import { ContextSummary } from '../ContextSummary';
import { InsightsFrame } from '../InsightsFrame';
import { styles } from './ChatScreen.styles';

const LONGEST_QUESTION = 1000;

export function ChatScreen() {
  const { t } = useFormat();
  const provider = useAiClient();
  const summary = useHomeSummary(provider !== null);
  const isLive = useLink() === 'live';
  const chat = useChat(provider?.client, summary);
  const { turns, draft, failure, isWaiting } = chat;
  const isBlank = draft.trim() === '';
  const submit = () => isLive && chat.send(isBlank ? t('assistant.chat.reviewPrompt') : draft);

  return (
    <InsightsFrame view="assistant">
      {turns.length > 0 && (
        <View role="log" style={styles.log}>
          {turns.map((turn, index) => (
            <ChatTurn key={index} {...turn} />
          ))}
        </View>
      )}
      <AssistantGate>
        {failure && (
          <Banner
            testID="ai-error"
            icon="alert-circle-outline"
            tint="danger"
            text={t('assistant.failure.title')}
            detail={t(`assistant.failure.${failure.reason}`, { status: failure.status })}
          >
            <Button label={t('common.retry')} disabled={!isLive} onPress={chat.retry} />
          </Banner>
        )}
        <View style={styles.composer}>
          <Field
            testID="ai-message"
            label={t('assistant.chat.label')}
            hint={t(isLive ? 'assistant.chat.hint' : 'assistant.chat.notConnected')}
            value={draft}
            maxLength={LONGEST_QUESTION}
            enterKeyHint="send"
            onChangeText={chat.setDraft}
            onSubmitEditing={() => isBlank || submit()}
          />
          <Button
            testID="ai-send"
            variant="filled"
            label={t(isBlank ? 'assistant.chat.review' : 'assistant.chat.send')}
            isBusy={isWaiting}
            disabled={!isLive}
            onPress={submit}
          />
          {turns.length > 0 && (
            <Button variant="text" label={t('assistant.chat.clear')} onPress={chat.clear} />
          )}
        </View>
      </AssistantGate>
      {provider && <ContextSummary text={summary.text} address={provider.address} />}
    </InsightsFrame>
  );
}
