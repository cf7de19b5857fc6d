import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';

import { useEditingProblem } from '../../lib/useEditingProblem';
import { ReadOnlyNotice } from '../ReadOnlyNotice';

const LISTS = ['scenes', 'automations'] as const;
const EDITORS = { scenes: '/scene', automations: '/automation' } as const;

interface RoutinesScreenProps {
  /** The one in front. */
  list: (typeof LISTS)[number];
  /** Its rows. */
  children: ReactNode;
}

export function RoutinesScreen({ list, children }: RoutinesScreenProps) {
  const { t } = useFormat();
  const addButton = useEditingProblem() === null && (
    <IconButton
      testID={`${list}-add`}
      icon="plus"
      variant="outlined"
      label={t(`${list}.add`)}
      onPress={() => router.push(EDITORS[list])}
    />
  );
  return (
    <Screen testID={list} title={t('scenes.routines')} action={addButton}>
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
      {children}
    </Screen>
  );
}
