import { useState } from 'react';

import type { DraftCondition } from '@/domain/routines/rule.schema';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

import { BLANK_CONDITIONS } from '../../lib/blankDrafts';
import type { FieldsProps } from '../../lib/fields.typings';
import { ConditionListItem } from './-Item';

export function ConditionList({ value, isWrong, onChange }: FieldsProps<DraftCondition[]>) {
  const { t } = useFormat();
  // Conditions have no ids, so a removal starts every item afresh from its value.
  const [removals, setRemovals] = useState(0);
  return (
    <>
      {value.map((condition, index) => (
        <ConditionListItem
          key={`${removals}-${index}`}
          value={condition}
          isWrong={(field) => isWrong(`${index}.${field}`)}
          onChange={(edited) => onChange(value.map((other, at) => (at === index ? edited : other)))}
          onRemove={() => {
            setRemovals(removals + 1);
            onChange(value.filter((_, at) => at !== index));
          }}
        />
      ))}
      <Button
        testID="condition-add"
        icon="plus"
        label={t('automations.editor.addCondition')}
        onPress={() => onChange([...value, BLANK_CONDITIONS.time])}
      />
    </>
  );
}
