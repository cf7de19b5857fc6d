import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** What one release of the app left behind, exactly as it wrote it. */
export interface Recording {
  /** Epoch milliseconds. Tests set their clock to it, since history is kept for only 30 days. */
  recordedAt: number;
  /** Every key of AsyncStorage. */
  storage: Record<string, string>;
  /** Every key of the keychain. The secrets opened only the recorder's own mock servers. */
  keychain: Record<string, string>;
  /** The text of an exported plan file. */
  backup: string;
}

export const getRecordingFile = (version: string) => path.join(__dirname, `${version}.json`);

export const RELEASES = readdirSync(__dirname)
  .filter((name) => name.endsWith('.json'))
  .map((name) => path.basename(name, '.json'))
  .map((version) => {
    const recording: Recording = JSON.parse(readFileSync(getRecordingFile(version), 'utf8'));
    return { version, ...recording };
  });
