import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Searchable } from '@/ui/Searchable';
import { Segmented } from '@/ui/Segmented';

import { useEditingProblem } from '../../lib/useEditingProblem';
import { ListState } from '../ListState';
import { ReadOnlyNotice } from '../ReadOnlyNotice';

const LISTS = ['scenes', 'automations'] as const;
const EDITORS = { scenes: '/scene', automations: '/automation' } as const;
const ICONS = { scenes: 'play-circle-outline', automations: 'clock-outline' } as const;
const PAGE = 25;

interface RoutinesScreenProps<Routine> {
  /** The one in front. */
  list: (typeof LISTS)[number];
  /** Reads it from the platform. */
  query: UseQueryResult<unknown>;
  /** What it holds, once it is read. */
  routines: readonly Routine[];
  /** Gives it a key. */
  renderRow(routine: Routine): ReactNode;
}

/** The list of scenes, or of automations. */
export function RoutinesScreen<Routine extends { name: string }>(
  props: RoutinesScreenProps<Routine>,
) {
  const { list, query, routines, renderRow } = props;
  const { t } = useFormat();
  const canAdd = useEditingProblem() === null;
  const add = () => router.push(EDITORS[list]);

  return (
    <Screen
      testID={list}
      title={t('scenes.routines')}
      action={
        canAdd && (
          <IconButton
            label={t(`${list}.add`)}
            onPress={add}
            testID={`${list}-add`}
            icon="plus"
            variant="outlined"
          />
        )
      }
    >
      <Segmented
        isTabs
        label={t('scenes.routines')}
        options={LISTS.map((value) => ({
          value,
          label: t(`${value}.title`),
          testID: `routines-${value}`,
        }))}
        value={list}
        onChange={(value) => router.navigate(`/${value}`)}
      />
      <ReadOnlyNotice />
      {!query.data && <ListState query={query} />}
      {!!query.data && routines.length === 0 && (
        <EmptyState
          icon={ICONS[list]}
          title={t(`${list}.empty.title`)}
          message={t(`${list}.empty.message`)}
        >
          {canAdd && <Button variant="filled" label={t(`${list}.empty.action`)} onPress={add} />}
        </EmptyState>
      )}
      <Searchable
        testID={`${list}-search`}
        label={t(`${list}.search`)}
        items={routines}
        getWords={({ name }) => name}
      >
        {(found) => (
          <Card>
            <PagedList items={found} pageSize={PAGE} renderItem={renderRow} />
          </Card>
        )}
      </Searchable>
    </Screen>
  );
}
