import { SERIES_RANGES, type SeriesRange } from '@/domain/history/seriesValues';
import { useFormat } from '@/hooks/useFormat';
import { Segmented } from '@/ui/Segmented';

interface RangeChipsProps {
  /** The selected range. */
  value: SeriesRange;
  /** On a tap. */
  onChange(range: SeriesRange): void;
}

export function RangeChips(props: RangeChipsProps) {
  const { t } = useFormat();
  const options = SERIES_RANGES.map((value) => ({
    value,
    label: t(`chart.ranges.${value}`),
    testID: `range-${value}`,
  }));
  return <Segmented {...props} label={t('chart.range')} options={options} />;
}
