import { BACKUP_FORMAT, readBackup } from './backupFile';
import { MAX_FILE_BYTES, MAX_PLAN_LENGTH, MAX_ROOMS } from './limits';
import type { ImportContext, PlanFileResult } from './planFile.typings';
import { readOutline } from './readOutline';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Reads an export of ours or a plain outline file. It changes nothing, and never throws. */
export function readPlanFile(text: string, context: ImportContext): PlanFileResult {
  if (text.length > MAX_FILE_BYTES) return { cause: 'tooLarge' };
  // Trimming also takes off a byte-order mark.
  const json = text.trim();
  if (json === '') return { cause: 'empty' };

  let data: unknown;
  try {
    data = JSON.parse(json);
  } catch {
    return { cause: 'notJson' };
  }
  if (!isRecord(data)) return { cause: 'notAPlan' };

  const isBackup = data.format === BACKUP_FORMAT;
  const holder = isBackup ? data.plan : data;
  const rooms = isRecord(holder) ? holder.rooms : undefined;
  if (Array.isArray(rooms) && rooms.length > MAX_ROOMS) return { cause: 'tooManyRooms' };
  if (!isBackup && !Array.isArray(rooms)) return { cause: 'notAPlan' };

  const result = isBackup ? readBackup(data, context) : readOutline(data, context);
  const isTooLong = 'plan' in result && JSON.stringify(result.plan).length > MAX_PLAN_LENGTH;
  return isTooLong ? { cause: 'tooLargeToKeep' } : result;
}
