import { useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const FOLDED_LINES = 6;

interface ContextSummaryProps {
  /** Exactly as it is sent. */
  text: string;
  /** Where it goes. Null for the demo's stand-in. */
  address: string | null;
}

export function ContextSummary({ text, address }: ContextSummaryProps) {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Section
      title={t('assistant.context.title')}
      caption={address ? t('assistant.context.to', { address }) : t('assistant.context.nowhere')}
    >
      <Card>
        <Text
          testID="ai-context"
          variant="caption"
          numberOfLines={isOpen ? undefined : FOLDED_LINES}
        >
          {text}
        </Text>
        <Button
          variant="text"
          label={t(isOpen ? 'common.collapse' : 'common.expand')}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Card>
    </Section>
  );
}
