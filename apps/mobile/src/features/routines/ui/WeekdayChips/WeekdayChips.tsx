import { View } from 'react-native';

import { WEEKDAYS, type Weekday } from '@/domain/time';
import { describeWeekday } from '@/hooks/format/describeRule';
import { useFormat } from '@/hooks/useFormat';
import { Chip } from '@/ui/Chip';

import type { FieldsProps } from '../../lib/fields.typings';
import { FormProblem } from '../FormProblem';
import { styles } from './WeekdayChips.styles';

/** A narrow phone wraps the line before the weekend. */
const PARTS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

export function WeekdayChips<Rule extends { weekdays: Weekday[] }>(props: FieldsProps<Rule>) {
  const { value, isWrong, onChange } = props;
  const { weekdays } = value;
  const format = useFormat();
  const toggle = (toggled: Weekday) =>
    onChange({
      ...value,
      weekdays: WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === toggled)),
    });
  return (
    <>
      <View role="group" aria-label={format.t('automations.editor.days')} style={styles.days}>
        {PARTS.map((days) => (
          <View key={days[0]} style={[styles.days, { flexGrow: days.length }]}>
            {days.map((day) => (
              <Chip
                key={day}
                label={describeWeekday(day, format)}
                spokenLabel={describeWeekday(day, format, 'dddd')}
                isSelected={weekdays.includes(day)}
                onPress={() => toggle(day)}
                style={styles.day}
              />
            ))}
          </View>
        ))}
      </View>
      {isWrong('weekdays') && <FormProblem text={format.t('automations.editor.noDays')} />}
    </>
  );
}
