import { router } from 'expo-router';

import { createEmptyPlan } from '@/domain/plan/createEmptyPlan';
import { newId } from '@/hooks/newId';
import { useFormat } from '@/hooks/useFormat';
import { usePlan } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { ask } from '@/store/promptStore';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { replacePlan } from '../../lib/replacePlan';
import { useExport } from '../../lib/useExport';
import { useImport } from '../../lib/useImport';
import { ImportSheet } from '../ImportSheet';

/** The part of Settings that edits, exports, imports and resets the plan. */
export function PlanFileSection() {
  const { t } = useFormat();
  const plan = usePlan();
  const { homeId, demo, firstPlan } = useSession();
  const exportPlan = useExport();
  const { chosen, pick, close } = useImport();
  const isDrawn = plan.rooms.length > 0;

  async function reset() {
    const answer = await ask({
      title: t('planFile.resetQuestion'),
      message: t('planFile.resetMessage'),
      confirmLabel: t('planFile.resetConfirm'),
    });
    if (!answer) return;
    const empty = createEmptyPlan(homeId, newId, Date.now());
    await replacePlan({ plan: empty, settings: null }, t('planFile.wasReset'));
  }

  return (
    <Section title={t('planFile.title')}>
      <Card>
        <Row title={t('planFile.edit')} onPress={() => router.push('/editor')} />
        {isDrawn && (
          <>
            <Row title={t('placement.title')} onPress={() => router.push('/placement')} />
            <Row
              testID="plan-export"
              title={t('planFile.export')}
              caption={t('planFile.exportHint')}
              onPress={() => void exportPlan(plan)}
            />
          </>
        )}
        <Row
          testID="plan-import"
          title={t('planFile.import')}
          caption={t('planFile.importHint')}
          onPress={pick}
        />
        {isDrawn && (
          <Row testID="plan-reset" title={t('planFile.reset')} onPress={() => void reset()} />
        )}
        {demo && plan !== firstPlan && (
          <Row
            title={t('planFile.restoreDemo')}
            onPress={() =>
              void replacePlan({ plan: firstPlan, settings: null }, t('planFile.demoRestored'))
            }
          />
        )}
      </Card>
      {chosen && (
        <ImportSheet
          chosen={chosen}
          current={plan}
          onConfirm={(imported) => void replacePlan(imported, t('planFile.imported'))}
          onClose={close}
        />
      )}
    </Section>
  );
}
