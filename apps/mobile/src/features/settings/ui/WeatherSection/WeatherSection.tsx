import { useFormat } from '@/hooks/useFormat';
import { useWeatherFeeds } from '@/hooks/useWeatherFeeds';
import { useWeatherStore } from '@/store/weatherStore';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';

export function WeatherSection() {
  const { t } = useFormat();
  const { feeds, feed } = useWeatherFeeds();
  if (!feeds) return <Section title={t('rest.feed.title')} caption={t('common.notConnected')} />;
  if (feeds.length === 0)
    return <Section title={t('rest.feed.title')} caption={t('rest.feed.none')} />;

  // The cache goes with the choice, so that one feed's value never passes for another's.
  const choose = (feedId: string) =>
    void useWeatherStore.save({
      feedId,
      cached: feeds.find(({ id }) => id === feedId)?.current ?? null,
    });
  return (
    <Section title={t('rest.feed.title')} caption={t('rest.feed.caption')}>
      <Segmented
        label={t('rest.feed.title')}
        value={feed?.id}
        onChange={choose}
        options={feeds.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </Section>
  );
}
