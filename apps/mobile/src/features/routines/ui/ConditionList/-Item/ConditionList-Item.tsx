import { View } from 'react-native';

import type { DraftCondition } from '@/domain/routines/rule.schema';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Segmented } from '@/ui/Segmented';
import { TimeField } from '@/ui/TimeField';

import { BLANK_CONDITIONS } from '../../../lib/blankDrafts';
import type { FieldsProps } from '../../../lib/fields.typings';
import { KindChips } from '../../KindChips';
import { TestFields } from '../../TestFields';
import { WeekdayChips } from '../../WeekdayChips';
import { styles } from '../ConditionList.styles';

const ENDS = [
  ['after', 'from'],
  ['before', 'to'],
] as const;

export function ConditionListItem(props: FieldsProps<DraftCondition> & { onRemove(): void }) {
  const { value, isWrong, onChange, onRemove } = props;
  const { t, uses24Hours } = useFormat();
  return (
    <Card testID="condition">
      <KindChips
        part="condition"
        value={value.kind}
        onChange={(kind) => onChange(BLANK_CONDITIONS[kind])}
      />
      {value.kind === 'time' && (
        <>
          <View style={styles.hours}>
            {ENDS.map(([field, word]) => (
              <TimeField
                key={field}
                label={t(`automations.editor.${word}`)}
                value={value[field]}
                uses24Hours={uses24Hours}
                onChange={(time) => onChange({ ...value, [field]: time })}
              />
            ))}
          </View>
          <WeekdayChips<typeof value> value={value} isWrong={isWrong} onChange={onChange} />
        </>
      )}
      {value.kind === 'sun' && (
        <Segmented
          label={t('automations.editor.kind.sun')}
          options={[
            { value: 'up', label: t('automations.rule.sunUp') },
            { value: 'down', label: t('automations.rule.sunDown') },
          ]}
          value={value.isUp ? 'up' : 'down'}
          onChange={(sun) => onChange({ ...value, isUp: sun === 'up' })}
        />
      )}
      {(value.kind === 'threshold' || value.kind === 'state') && (
        <TestFields value={value} isWrong={isWrong} onChange={onChange} />
      )}
      <Button variant="text" label={t('automations.editor.removeCondition')} onPress={onRemove} />
    </Card>
  );
}
