import { View } from 'react-native';

import { FINDINGS } from '@/domain/rooms/findings';
import { useFormat } from '@/hooks/useFormat';
import { Chip } from '@/ui/Chip';

import { useFindings, type Filter } from '../../lib/useFindings';
import { HomeAnswersAdvice } from './-Advice';
import { styles } from './HomeAnswers.styles';

interface HomeAnswersProps {
  /** The answer that the list is narrowed to. */
  filter: Filter | null;
  /** Null shows every room again. */
  onFilter(filter: Filter | null): void;
}

const LOOKS = {
  on: { icon: 'lightbulb-outline', iconTone: 'muted' },
  open: { icon: 'window-open-variant', iconTone: 'warning' },
  unlocked: { icon: 'lock-open-variant-outline', iconTone: 'warning' },
  comfort: { icon: 'thermometer', iconTone: 'warning' },
  silent: { icon: 'link-variant-off', iconTone: 'warning' },
  battery: { icon: 'battery-low', iconTone: 'warning' },
  hidden: { icon: 'eye-off-outline', iconTone: 'muted' },
} as const;

/** A chip for each thing that there is to tell, and under the chosen one what to do about it. */
export function HomeAnswers({ filter, onFilter }: HomeAnswersProps) {
  const { t } = useFormat();
  const { ids, uneasyRooms } = useFindings();
  const unlocked = ids.unlocked.length;
  const open = ids.open.length - unlocked;
  const isOnlyUnlocked = open === 0 && unlocked > 0;

  function describe(answer: Filter): string {
    if (answer === 'comfort') return t('rooms.finding.comfort', { count: uneasyRooms.length });
    if (answer !== 'open') return t(`rooms.finding.${answer}`, { count: ids[answer].length });
    return [
      !isOnlyUnlocked && t('security.open', { count: open }),
      unlocked > 0 && t('security.unlocked', { count: unlocked }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <>
      <View role="group" aria-label={t('rooms.finding.label')} style={styles.chips}>
        {[...FINDINGS, 'hidden' as const]
          .filter((answer) => answer === 'on' || answer === filter || ids[answer].length > 0)
          .map((answer) => (
            <Chip
              {...(answer === 'open' && isOnlyUnlocked ? LOOKS.unlocked : LOOKS[answer])}
              key={answer}
              testID={`answer-${answer}`}
              label={describe(answer)}
              isSelected={answer === filter}
              onPress={() => onFilter(answer === filter ? null : answer)}
              style={styles.chip}
            />
          ))}
      </View>
      {filter && <HomeAnswersAdvice filter={filter} ids={ids[filter]} />}
    </>
  );
}
