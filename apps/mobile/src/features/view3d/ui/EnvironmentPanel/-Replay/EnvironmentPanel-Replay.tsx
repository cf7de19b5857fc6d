import { View } from 'react-native';

import { DAY, MINUTE } from '@/domain/time';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';

import { replay, useViewStore } from '../../../lib/viewStore';
import { styles } from './EnvironmentPanel-Replay.styles';

const STEP_MS = 15 * MINUTE;
const STEPS = DAY / STEP_MS;

/** The last 24 hours, in quarters. Its right end is now. */
export function EnvironmentPanelReplay() {
  const { t, time, date } = useFormat();
  const now = useNow();
  const replayAt = useViewStore((state) => state.replayAt);
  const end = Math.ceil(now / STEP_MS) * STEP_MS;
  const toMoment = (step: number) => (step === STEPS ? null : end - (STEPS - step) * STEP_MS);
  const describe = (at: number | null) =>
    at === null ? t('view3d.replay.now') : `${date(at, 'ddd')} ${time(at)}`;
  const show = (step: number) => replay(toMoment(step));

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="axis" tone="muted" numberOfLines={1}>
          {t(replayAt === null ? 'view3d.replay.span' : 'view3d.replay.viewOnly')}
        </Text>
        <Text testID="replay-time" variant="label" tone={replayAt === null ? 'text' : 'accent'}>
          {describe(replayAt)}
        </Text>
      </View>
      <View style={styles.slider}>
        <Slider
          testID="replay"
          label={t('view3d.replay.label')}
          min={0}
          max={STEPS}
          value={replayAt === null ? STEPS : Math.max(0, STEPS - (end - replayAt) / STEP_MS)}
          describe={(step) => describe(toMoment(step))}
          onPreview={(step) => step !== null && show(step)}
          onCommit={show}
        />
      </View>
    </View>
  );
}
