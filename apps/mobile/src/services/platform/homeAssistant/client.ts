import type { PlatformTopic, Unsubscribe } from '@/domain/platform/platform.typings';
import { getFailure, PlatformError } from '@/domain/platform/platformError';

import type { HubClient } from './client.typings';
import type { HubLink } from './link/hubLink';
import type { HubMessage, Session } from './link/link.typings';
import { restCall } from './link/restCall';
import { getName, getStableId, getUnit } from './mirror/accessoryBuilder';
import { getDomain } from './mirror/entityStates';
import type { HubMirror } from './mirror/hubMirror';

export interface ClientParts {
  link: HubLink;
  mirror: HubMirror;
  token: string;
  emit(topic: PlatformTopic): void;
  onLive(listener: () => void): Unsubscribe;
}

export function createClient({ link, mirror, token, emit, onLive }: ClientParts): HubClient {
  const getRegistries = () => mirror.getDirectory().registries;
  /** The user lost their rights during this session. More tries would be more failed logins. */
  let shutOutOf: Session | undefined;

  async function send<Result>(message: HubMessage, timeoutMs?: number): Promise<Result> {
    const session = link.getSession();
    try {
      return await session.send<Result>(message, timeoutMs);
    } catch (error) {
      if (getFailure(error) === 'timeout') link.suspect();
      throw error;
    } finally {
      // The hub sends a call's effects before its reply, and callers count on that order.
      mirror.takeHeldChanges();
    }
  }

  return {
    emit,
    onLive,
    send,
    entities: mirror.entities,
    subscribe: async (message, onEvent) => link.getSession().subscribe(message, onEvent),

    async ready() {
      await link.waitForFirstAttempt();
      if (link.getLink() === 'denied') throw new PlatformError('notAllowed');
      await mirror.settle();
      mirror.getDirectory();
    },

    getFacts() {
      const registries = getRegistries();
      return {
        isAdmin: registries.user.is_admin,
        userId: registries.user.id,
        unit: getUnit(registries),
        timeZone: registries.config.time_zone,
      };
    },

    async callService(action, entityId, data = {}) {
      const domain = getDomain(action);
      await send({
        type: 'call_service',
        domain,
        service: action.slice(domain.length + 1),
        service_data: data,
        target: { entity_id: entityId },
      });
    },

    async rest(method, path, body) {
      const session = link.getSession();
      const lacksRights = path.startsWith('config/') && !getRegistries().user.is_admin;
      if (lacksRights || session === shutOutOf) throw new PlatformError('notAllowed');
      return restCall(session, token, { method, path, body }).catch((error: unknown) => {
        if (getFailure(error) === 'notAllowed') shutOutOf = session;
        throw error;
      });
    },

    getId: (entityId) => getStableId(getRegistries(), entityId),
    getEntityId: (id) => mirror.getDirectory().getEntityId(id),
    getName: (entity) => getName(getRegistries(), entity),
    isOffered: (entityId) => getRegistries().entities.get(entityId)?.isOffered ?? true,
    getAccessory: (accessoryId) => mirror.getDirectory().get(accessoryId),
  };
}
