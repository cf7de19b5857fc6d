import type { AccessoryAction } from '../accessory/accessory.typings';
import type { TimeSpan } from '../history/history.typings';
import type { SunEvent } from '../sun';
import type { AutomationDraft, DraftCondition, DraftTrigger, SkipOnce } from './rule.schema';

/** Every combination of the listed clock readings, each list in rising order. */
export interface PatternTrigger {
  kind: 'pattern';
  /** 0–23. */
  hours: number[];
  /** 0–59. */
  minutes: number[];
  /** 0–59. */
  seconds: number[];
}

/** Beyond what the editor writes, a platform has triggers that we can predict, and `other` ones. */
export type Trigger =
  | DraftTrigger
  | PatternTrigger
  | { kind: 'sun'; event: SunEvent; offsetMin: number }
  | { kind: 'instant'; at: number }
  | { kind: 'other' };

export type Condition =
  | DraftCondition
  | { kind: 'group'; match: 'all' | 'any' | 'none'; conditions: Condition[] }
  | { kind: 'other' };

export interface Automation {
  /** The platform's id. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** Whether it runs when triggered. */
  enabled: boolean;
  /** Any one starts it. Null when this user may not read them. */
  triggers: Trigger[] | null;
  /** All must hold. */
  conditions: Condition[];
  /** The scenes that it is known to run as soon as it starts. */
  sceneIds: string[];
  /** The states that it is known to set as soon as it starts. */
  actions: AccessoryAction[];
  /** Whether the editor can hold all of it. `checkEditing` says if it can also be saved. */
  editable: boolean;
}

export interface AutomationRun {
  /** The automation that ran. */
  automationId: string;
  /** Epoch milliseconds. */
  at: number;
  /** True only where the platform reports an error. */
  failed: boolean;
}

export interface AutomationPlatform {
  listAutomations(): Promise<Automation[]>;
  /**
   * Rejects with the reason if scenes and automations cannot be saved from here, or with
   * `unsupported` if the given automation is defined where it cannot be edited.
   */
  checkEditing(automationId?: string): Promise<void>;
  /** Resolves with the automation's id once it is listed. A new one starts enabled. */
  saveAutomation(draft: AutomationDraft): Promise<string>;
  deleteAutomation(id: string): Promise<void>;
  /** Leaves a run in progress alone. */
  enableAutomation(id: string, enabled: boolean): Promise<void>;
  /** Oldest first, as far back as the platform remembers. */
  listRuns(span: TimeSpan): Promise<AutomationRun[]>;
  /** The skips that the platform holds, whichever device asked for them. */
  listSkips(): Promise<SkipOnce[]>;
  /** Has the platform skip a run by itself, with the app closed. */
  holdSkip(skip: SkipOnce): Promise<void>;
  /** Forgets a skip, and resumes its automation if the skip had paused it. */
  releaseSkip(id: string): Promise<void>;
}
