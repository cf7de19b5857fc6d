import type { AccessoryAction } from '../accessory/accessory.typings';

export interface Scene {
  /** The platform's id. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** The accessories it touches. Null when the platform does not say. */
  memberIds: string[] | null;
  /** Its targets for our accessories. Null when they cannot be read. */
  actions: AccessoryAction[] | null;
  /** Whether saving `actions` back would lose nothing. */
  editable: boolean;
  /** Epoch milliseconds. */
  lastRunAt: number | null;
}

export interface SceneDraft {
  /** Null for a new scene. */
  id: string | null;
  /** 1–40 characters. */
  name: string;
  /** The states to bring about. */
  actions: AccessoryAction[];
}
