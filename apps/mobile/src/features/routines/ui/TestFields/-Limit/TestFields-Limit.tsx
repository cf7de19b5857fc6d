import { useState } from 'react';

import { fromCelsius, toCelsius } from '@/domain/comfort/temperatureUnit';
import type { ThresholdTest } from '@/domain/routines/rule.schema';
import { parseDecimal } from '@/domain/text/parseDecimal';
import { useFormat } from '@/hooks/useFormat';
import { Field } from '@/ui/Field';
import { Segmented } from '@/ui/Segmented';
import { SIGNED_KEYPAD } from '@/ui/signedKeypad';

import type { FieldsProps } from '../../../lib/fields.typings';

const UNITS = { humidity: '%', aqi: 'AQI', co2: 'ppm', pm25: 'µg/m³' };

export function TestFieldsLimit({ value: test, isWrong, onChange }: FieldsProps<ThresholdTest>) {
  const { t, unit, language } = useFormat();
  const { metric } = test;
  const [text, setText] = useState(() => {
    const shown = metric === 'temp' ? fromCelsius(test.value, unit) : test.value;
    // No thousands separator, which would be read back as a decimal one.
    return Number.isNaN(shown)
      ? ''
      : shown.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 1 });
  });

  function type(typed: string) {
    const limit = parseDecimal(typed) ?? NaN;
    setText(typed);
    onChange({ ...test, value: metric === 'temp' ? toCelsius(limit, unit) : limit });
  }

  return (
    <>
      <Segmented
        label={t(`automations.metric.${metric}`)}
        options={(['above', 'below'] as const).map((side) => ({
          value: side,
          label: t(`automations.editor.side.${side}`),
        }))}
        value={test.side}
        onChange={(side) => onChange({ ...test, side })}
      />
      <Field
        testID="limit"
        label={t('automations.editor.limit', {
          unit: metric === 'temp' ? `°${unit}` : UNITS[metric],
        })}
        value={text}
        error={isWrong('value') ? t('automations.editor.badLimit') : null}
        keyboardType={metric === 'temp' ? SIGNED_KEYPAD : 'decimal-pad'}
        onChangeText={type}
      />
    </>
  );
}
