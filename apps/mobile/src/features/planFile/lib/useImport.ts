import { useMemo, useState } from 'react';

import { MAX_FILE_BYTES } from '@/domain/planFile/limits';
import type { PlanFileResult } from '@/domain/planFile/planFile.typings';
import { readPlanFile } from '@/domain/planFile/readPlanFile';
import { newId } from '@/hooks/newId';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';

export interface ChosenFile {
  /** As the user knows it. */
  name: string;
  /** The plan in it, or why it is refused. */
  result: PlanFileResult;
}

/** Picks and reads a file. Nothing changes until the caller acts on `chosen`. */
export function useImport() {
  const { t } = useFormat();
  const { files } = useServices();
  const { homeId } = useSession();
  const { rooms: platformRooms } = useDirectory();
  const [read, setRead] = useState<{ name: string; text: string | null; at: number } | null>(null);

  async function pick() {
    try {
      const file = await files.pick();
      if (!file) return;
      const text = file.size > MAX_FILE_BYTES ? null : await file.readText();
      setRead({ name: file.name, text, at: Date.now() });
    } catch {
      showToast({ text: t('planFile.unreadable'), isProblem: true });
    }
  }

  // Derived, so that rooms still link if the platform lists its own after the file was picked.
  const chosen = useMemo((): ChosenFile | null => {
    if (!read) return null;
    const { name, text, at: now } = read;
    if (text === null) return { name, result: { cause: 'tooLarge' } };
    const nameRoom = (position: number) => t('planFile.unnamedRoom', { position });
    return { name, result: readPlanFile(text, { homeId, platformRooms, nameRoom, newId, now }) };
  }, [read, homeId, platformRooms, t]);

  return { chosen, pick: () => void pick(), close: () => setRead(null) };
}
