import { useState } from 'react';
import { View } from 'react-native';

import { ASPECTS, getAspect, type Aspect } from '@/domain/comfort/comfortBands';
import { getSeriesId, type SeriesRange } from '@/domain/history/seriesValues';
import { RangeChips, SeriesChart } from '@/features/history';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { PagedList } from '@/ui/PagedList';
import { Searchable } from '@/ui/Searchable';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { Skeleton } from '@/ui/Skeleton';

import { useSensors, type Sensor } from '../../lib/useSensors';
import { InsightsFrame } from '../InsightsFrame';
import { styles } from './EnvironmentScreen.styles';

/** Each chart asks the platform for its history, so they come a few at a time. */
const PAGE = 6;

export function EnvironmentScreen() {
  const { t } = useFormat();
  const { status } = useDirectory();
  const sensors = useSensors();
  const [aspect, setAspect] = useState<Aspect>('temp');
  const [range, setRange] = useState<SeriesRange>('24h');
  const ofAspect = sensors.filter(({ metric }) => getAspect(metric) === aspect);

  const renderChart = (sensor: Sensor) => (
    <Card key={getSeriesId(sensor)} testID={`sensor-${getSeriesId(sensor)}`}>
      <Section title={sensor.roomName ?? sensor.name} caption={sensor.roomName && sensor.name}>
        <SeriesChart
          accessoryId={sensor.accessoryId}
          metric={sensor.metric}
          band={sensor.band}
          range={range}
        />
      </Section>
    </Card>
  );

  return (
    <InsightsFrame view="environment">
      <View style={styles.filters}>
        <Segmented<Aspect>
          label={t('environment.aspect')}
          value={aspect}
          options={ASPECTS.map((value) => ({
            value,
            label: t(`comfort.aspect.${value}`),
            testID: `environment-${value}`,
          }))}
          onChange={setAspect}
        />
        <RangeChips value={range} onChange={setRange} />
      </View>
      <Searchable
        testID="environment-search"
        label={t('environment.search')}
        items={ofAspect}
        getWords={({ name, roomName = '' }) => `${roomName} ${name}`}
      >
        {(found) => (
          <PagedList key={aspect} items={found} pageSize={PAGE} renderItem={renderChart} />
        )}
      </Searchable>
      {status === 'loading' && <Skeleton height={280} />}
      {status === 'failed' && <EmptyState icon="chart-line" title={t('common.notConnected')} />}
      {status === 'ready' && ofAspect.length === 0 && (
        <EmptyState
          icon="chart-line"
          title={t('environment.none.title')}
          message={t('environment.none.message')}
        />
      )}
    </InsightsFrame>
  );
}
