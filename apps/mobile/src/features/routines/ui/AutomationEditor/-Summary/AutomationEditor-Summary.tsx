import type { Automation } from '@/domain/routines/automation.typings';
import { describeCondition, describeTriggers } from '@/hooks/format/describeRule';
import { useStepLines } from '@/hooks/routines/useStepLines';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ReadOnlyNotice } from '../../ReadOnlyNotice';

/** As much as is understood of an automation that cannot be edited. */
export function AutomationEditorSummary({ automation }: { automation: Automation }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useDirectory();
  const parts = [
    ['when', [describeTriggers(automation.triggers, byId, format)]],
    [
      'onlyIf',
      automation.conditions.map((condition) => describeCondition(condition, byId, format)),
    ],
    ['then', useStepLines(automation)],
  ] as const;

  return (
    <>
      <ReadOnlyNotice reason={t('automations.notEditable')} />
      {parts
        .filter(([, lines]) => lines.length > 0)
        .map(([part, lines]) => (
          <Section key={part} title={t(`automations.editor.${part}`)}>
            <Text>{lines.join('\n')}</Text>
          </Section>
        ))}
    </>
  );
}
