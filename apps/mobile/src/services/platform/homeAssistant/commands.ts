import type { AccessoryAction, StateChange } from '@/domain/accessory/accessory.typings';
import { PlatformError } from '@/domain/platform/platformError';

import type { HubClient } from './client.typings';
import { planSteps } from './mappers';
import { getDomain } from './mirror/entityStates';

export interface ServiceCall {
  /** A domain and service, such as `light.turn_on`. */
  action: string;
  /** Its one target. */
  entityId: string;
  /** In the hub's words and units. */
  data: Record<string, unknown>;
}

/** The calls, in order, that bring about an action. Throws if the device cannot take it. */
export function planCalls(client: HubClient, action: AccessoryAction): ServiceCall[] {
  const accessory = client.getAccessory(action.accessoryId);
  const entityId = client.getEntityId(action.accessoryId);
  if (!accessory || !entityId) throw new PlatformError('noResponse');
  const domain = getDomain(entityId);
  const attributes = client.entities.get(entityId)?.attributes ?? {};
  const context = { accessory, attributes, unit: client.getFacts().unit };
  return planSteps(domain, action.state, context).map(({ service, data = {} }) => ({
    action: `${domain}.${service}`,
    entityId,
    data,
  }));
}

export async function sendChange(
  client: HubClient,
  accessoryId: string,
  state: StateChange,
  code?: string,
): Promise<void> {
  const accessory = client.getAccessory(accessoryId);
  // The hub would skip an unavailable entity, and report success.
  if (!accessory?.reachable) throw new PlatformError('noResponse');
  const takesCode = code && (accessory.type === 'lock' || accessory.type === 'alarm');
  for (const { action, entityId, data } of planCalls(client, { accessoryId, state })) {
    await client.callService(action, entityId, takesCode ? { ...data, code } : data);
  }
}
