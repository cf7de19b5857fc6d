import { useState } from 'react';

import { toDraft } from '@/domain/routines/automationDraft';
import { goBack } from '@/hooks/goBack';
import { useAutomationListing } from '@/hooks/routines/useSchedule';
import { useFormat } from '@/hooks/useFormat';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';
import { Screen } from '@/ui/Screen';

import { startDraft } from '../../lib/blankDrafts';
import { ListState } from '../ListState';
import { AutomationEditorForm } from './-Form';
import { AutomationEditorSummary } from './-Summary';

interface AutomationEditorProps {
  /** Left out for a new automation. */
  id?: string;
  /** What a new one starts from: an `AutomationDraft` as JSON. */
  draft?: string;
}

export function AutomationEditor({ id, draft }: AutomationEditorProps) {
  const { t } = useFormat();
  const query = useAutomationListing();
  const automation = query.data?.automations.find((candidate) => candidate.id === id);
  const check = usePlatformQuery(
    ['automations', 'editing', id],
    ({ platform }) =>
      platform.checkEditing(id).then(
        () => true,
        () => false,
      ),
    { enabled: automation?.editable === true },
  );
  const isChecking = automation?.editable && check.data === undefined;
  // Once open, the form stays: a hub drops an automation for a moment whenever it reloads it.
  const [first, setFirst] = useState(() => (id === undefined ? startDraft(draft) : null));
  const saved = !first && automation?.editable && check.data && toDraft(automation);
  if (saved) setFirst(saved);
  if (first) return <AutomationEditorForm first={first} />;

  return (
    <Screen
      title={automation?.name ?? t('automations.title')}
      onBack={() => goBack('/automations')}
    >
      {automation && !isChecking ? (
        <AutomationEditorSummary automation={automation} />
      ) : (
        <ListState query={isChecking ? check : query} />
      )}
    </Screen>
  );
}
