import { useState } from 'react';
import { View } from 'react-native';

import { ASPECTS, getAspect, type Aspect } from '@/domain/comfort/comfortBands';
import { getSeriesId, type SeriesRange } from '@/domain/history/seriesValues';
import { foldText } from '@/domain/text/foldText';
import { RangeChips, SeriesChart } from '@/features/history';
import { InsightsFrame } from '@/features/insights';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';
import { Skeleton } from '@/ui/Skeleton';

import { useSensors } from '../../lib/useSensors';
import { styles } from './EnvironmentScreen.styles';

/** Each chart asks the platform for its history, so they come a few at a time. */
const PAGE = 6;
const SEARCH_FROM = 2 * PAGE;

export function EnvironmentScreen() {
  const { t } = useFormat();
  const { status } = useDirectory();
  const sensors = useSensors();
  const [aspect, setAspect] = useState<Aspect>('temp');
  const [range, setRange] = useState<SeriesRange>('24h');
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);

  const ofAspect = sensors.filter(({ metric }) => getAspect(metric) === aspect);
  const wanted = foldText(search);
  const found = ofAspect.filter(
    ({ name, roomName = '' }) => wanted === '' || foldText(`${roomName} ${name}`).includes(wanted),
  );
  const absence = ofAspect.length === 0 ? 'none' : 'noMatch';

  return (
    <InsightsFrame view="environment">
      <View style={styles.filters}>
        <Segmented
          label={t('environment.aspect')}
          value={aspect}
          options={ASPECTS.map((value) => ({
            value,
            label: t(`comfort.aspect.${value}`),
            testID: `environment-${value}`,
          }))}
          onChange={(value) => {
            setAspect(value);
            setShown(PAGE);
          }}
        />
        <RangeChips value={range} onChange={setRange} />
      </View>
      {(ofAspect.length > SEARCH_FROM || search !== '') && (
        <Field
          isLabelHidden
          testID="environment-search"
          label={t('environment.search')}
          placeholder={t('environment.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.slice(0, shown).map((sensor) => (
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
      ))}
      {found.length > shown && (
        <Button
          testID="environment-more"
          label={t('environment.more', { count: found.length - shown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {status === 'loading' && <Skeleton height={280} />}
      {status === 'failed' && <EmptyState icon="chart-line" title={t('common.notConnected')} />}
      {status === 'ready' && found.length === 0 && (
        <EmptyState
          icon="chart-line"
          title={t(`environment.${absence}.title`)}
          message={t(`environment.${absence}.message`)}
        />
      )}
    </InsightsFrame>
  );
}
