import { useFormat } from '@/hooks/useFormat';
import { Segmented } from '@/ui/Segmented';

import { RULE_KINDS, type RuleKind } from '../../lib/blankDrafts';

interface KindChipsProps {
  /** What the kind is chosen for. */
  part: 'trigger' | 'condition';
  /** The present one. */
  value: RuleKind;
  /** Only for another one, since a change of kind starts the part afresh. */
  onChange(kind: RuleKind): void;
}

export function KindChips({ part, value, onChange }: KindChipsProps) {
  const { t } = useFormat();
  return (
    <Segmented
      label={t(`automations.editor.kindOf.${part}`)}
      options={RULE_KINDS.map((kind) => ({
        value: kind,
        label: t(`automations.editor.kind.${kind}`),
        testID: `${part}-${kind}`,
      }))}
      value={value}
      onChange={(kind) => kind !== value && onChange(kind)}
    />
  );
}
