import { useHabits } from '@/features/suggestions';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Skeleton } from '@/ui/Skeleton';

import { HabitList } from '../HabitList';

export function Habits() {
  const { t } = useFormat();
  const { data, isError, isLoading, refetch } = useHabits();
  if (isLoading) return <Skeleton height={200} />;
  if (!data) {
    return (
      isError && (
        <Banner icon="history" tint="warning" text={t('insights.habits.failed')}>
          <Button label={t('common.retry')} onPress={() => void refetch()} />
        </Banner>
      )
    );
  }
  return (
    <>
      <Section title={t('insights.habits.mostUsed')} caption={t('insights.habits.mostUsedCaption')}>
        <HabitList
          testID="habits-most-used"
          empty={t('insights.habits.noUse')}
          rows={data.usage.map(({ accessoryId, count }) => ({
            accessoryId,
            tally: t('insights.habits.uses', { count }),
          }))}
        />
      </Section>
      <Section
        title={t('insights.habits.overnight')}
        caption={t('insights.habits.overnightCaption')}
      >
        <HabitList
          testID="habits-overnight"
          empty={t('insights.habits.noNights')}
          rows={data.nightLights.map(({ accessoryId, nights }) => ({
            accessoryId,
            tally: t('insights.habits.nights', { count: nights.length }),
          }))}
        />
      </Section>
    </>
  );
}
