import { useState } from 'react';

import { describeChange } from '@/hooks/format/describeChange';
import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useScenes } from '@/hooks/useScenes';
import { Card } from '@/ui/Card';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

import { ListState } from '../ListState';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { RunButton } from '../RunButton';
import { SceneEditorForm } from './-Form';

const PAGE = 50;

/** A new scene, a saved one, or one that can only be looked at. */
export function SceneEditor({ id }: { id?: string }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useDirectory();
  const query = useScenes();
  const scene = query.data?.find((candidate) => candidate.id === id);
  // Once open, the form stays: a hub drops its scenes for a moment whenever it reloads them.
  const [edited, setEdited] = useState(scene?.editable ? scene : undefined);
  if (!edited && scene?.editable) setEdited(scene);
  if (id === undefined || edited) return <SceneEditorForm scene={edited} />;

  const targets = new Map(scene?.actions?.map(({ accessoryId, state }) => [accessoryId, state]));
  const members = scene?.memberIds?.flatMap((memberId) => byId.get(memberId) ?? []) ?? [];
  return (
    <Screen
      title={scene?.name ?? t('scenes.title')}
      action={scene && <RunButton scene={scene} />}
      onBack={() => goBack('/scenes')}
    >
      {scene ? <ReadOnlyNotice reason={t('scenes.notEditable')} /> : <ListState query={query} />}
      {members.length > 0 && (
        <Card>
          <PagedList
            items={members}
            pageSize={PAGE}
            renderItem={(member) => {
              const target = targets.get(member.id);
              return (
                <Row
                  key={member.id}
                  title={member.name}
                  caption={target && describeChange(target, format)}
                />
              );
            }}
          />
        </Card>
      )}
    </Screen>
  );
}
