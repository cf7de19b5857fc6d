import { PendingSuggestions, SuggestionCard } from '@/features/suggestions';
import { useFormat } from '@/hooks/useFormat';
import { useSuggestionStore } from '@/store/suggestionStore';
import { Section } from '@/ui/Section';

import { Habits } from '../Habits';
import { InsightsFrame } from '../InsightsFrame';

const MOST_ANSWERED = 10;

export function InsightsScreen() {
  const { t } = useFormat();
  const answered = useSuggestionStore(({ ledger }) => ledger)
    .filter(({ status }) => status !== 'new')
    .slice(-MOST_ANSWERED)
    .reverse();
  return (
    <InsightsFrame view="insights">
      <Section title={t('insights.pending')}>
        <PendingSuggestions />
      </Section>
      <Habits />
      {answered.length > 0 && (
        <Section title={t('insights.answered')}>
          {answered.map((suggestion) => (
            <SuggestionCard key={suggestion.id} suggestion={suggestion} />
          ))}
        </Section>
      )}
    </InsightsFrame>
  );
}
