import { Fragment } from 'react';

import { OPENING_WIDTH_M, resizeOpening, turnDoor, updateItem } from '@/domain/editor/partEdits';
import { distance } from '@/domain/geometry/vector';
import type { Opening } from '@/domain/plan/plan.schema';
import { getLinkRole } from '@/domain/plan/resolveLinks';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { ToggleRow } from '@/ui/ToggleRow';

import { useEditor } from '../../lib/useEditor';
import { useLinkChoices } from '../../lib/useLinkChoices';
import { Measure } from '../Measure';
import { PanelHeading } from '../PanelHeading';

const KINDS = ['door', 'window', 'passage', 'garage'] as const;
const ROLES = ['contactId', 'lockId'] as const;

export function OpeningPanel({ opening }: { opening: Opening }) {
  const { t } = useFormat();
  const { edit } = useEditor();
  const { links, choices } = useLinkChoices(opening);
  const update = (change: Partial<Opening>) =>
    edit((plan) => updateItem(plan, 'openings', opening.id, change));
  const canLink = opening.kind !== 'passage';

  return (
    <>
      <PanelHeading title={t(`editor.opening.${opening.kind}`)}>
        {opening.kind === 'door' && (
          <IconButton
            icon="swap-horizontal"
            variant="outlined"
            label={t('editor.opening.swing')}
            onPress={() => update(turnDoor(opening))}
          />
        )}
      </PanelHeading>
      <Measure
        label={t('editor.width')}
        value={distance(opening.a, opening.b)}
        {...OPENING_WIDTH_M}
        onChange={(width) => update(resizeOpening(opening, width))}
      />
      <Segmented
        label={t('editor.opening.kind')}
        options={KINDS.map((value) => ({ value, label: t(`editor.opening.${value}`) }))}
        value={opening.kind}
        onChange={(kind) => update(kind === 'passage' ? { kind, links: null } : { kind })}
      />
      {canLink && (
        <ToggleRow
          label={t('editor.opening.beside')}
          value={opening.links === null}
          onChange={(isAutomatic) => update({ links: isAutomatic ? null : links })}
        />
      )}
      {ROLES.map((role) => {
        const options = choices
          .filter((item) => getLinkRole(item) === role)
          .map(({ id, name }) => ({ value: id, label: name }));
        if (!canLink || options.length === 0) return null;
        return (
          <Fragment key={role}>
            <Text variant="label">{t(`editor.opening.${role}`)}</Text>
            <Segmented<string | null>
              label={t(`editor.opening.${role}`)}
              options={[{ value: null, label: t('editor.opening.none') }, ...options]}
              value={links[role]}
              onChange={(id) => update({ links: { ...links, [role]: id } })}
            />
          </Fragment>
        );
      })}
    </>
  );
}
