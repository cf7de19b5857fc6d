import type { AccessoryAction } from '@/domain/accessory/accessory.typings';
import { guardsHome } from '@/domain/accessory/accessoryRules';
import type { ScenePlatform } from '@/domain/platform/platform.typings';
import { getFailure, PlatformError } from '@/domain/platform/platformError';
import type { Scene } from '@/domain/routines/scene.typings';

import type { HubClient } from '../client.typings';
import { createConfigItems, getConfigId, isLoaded } from '../configItems';
import { getDomain, type HubEntity } from '../mirror/entityStates';
import { asRecord, isSame } from '../wireValues';
import { readSceneState, writeSceneState } from './sceneStates';

type SceneConfig = Record<string, unknown>;

const NEW_SCENE = { configId: null, config: { entities: {} } };
const GUARD_DOMAINS = ['lock', 'alarm_control_panel', 'cover', 'group'];

export function createScenes(client: HubClient): ScenePlatform {
  const items = createConfigItems(client, 'scene');
  /** By config id. Read on the first listing, and kept until the hub reloads its scenes. */
  const configs = new Map<string, Promise<SceneConfig | null>>();

  client.onLive(() => configs.clear());
  client.entities.onChange(({ domain, previous, current }) => {
    if (domain !== 'scene') return;
    // Running a scene changes only its state.
    if (previous?.attributes !== current?.attributes) configs.clear();
    client.emit('scenes');
  });

  function readConfig(entity: HubEntity): Promise<SceneConfig | null> {
    const configId = getConfigId(entity);
    if (configId === undefined || !client.getFacts().isAdmin) return Promise.resolve(null);
    const config =
      configs.get(configId) ??
      items.read(configId).catch((error: unknown) => {
        // The scene still runs. Only a block by CORS would fail the same way next time.
        if (getFailure(error) !== 'blockedOrigin') configs.delete(configId);
        return null;
      });
    configs.set(configId, config);
    return config;
  }

  /** A member that the app does not list, such as a hidden lock, and that may let people in. */
  const isUnseenGuard = (entityId: string) =>
    GUARD_DOMAINS.includes(getDomain(entityId)) && !client.getAccessory(client.getId(entityId));

  function readTargets(config: SceneConfig): Pick<Scene, 'actions' | 'editable'> {
    const actions: AccessoryAction[] = [];
    let editable = true;
    for (const [entityId, stored] of Object.entries(asRecord(config.entities))) {
      const accessory = client.getAccessory(client.getId(entityId));
      const target = accessory && readSceneState(stored, accessory, client.getFacts().unit);
      // Leaving it out could hide that the scene opens a door.
      const isGuard = accessory ? guardsHome(accessory) : isUnseenGuard(entityId);
      if (isGuard && !target) return { actions: null, editable: false };
      if (target) actions.push({ accessoryId: accessory.id, state: target.change });
      editable &&= target?.isWhole === true;
    }
    return { actions, editable };
  }

  function listMembers({ attributes: { entity_id: members } }: HubEntity): string[] | null {
    if (!Array.isArray(members) || members.map(String).some(isUnseenGuard)) return null;
    return members.map((each) => client.getId(String(each))).filter(client.getAccessory);
  }

  async function describe(entity: HubEntity): Promise<Scene> {
    const config = await readConfig(entity);
    return {
      id: client.getId(entity.entityId),
      name: client.getName(entity),
      memberIds: listMembers(entity),
      ...(config ? readTargets(config) : { actions: null, editable: false }),
      lastRunAt: Date.parse(entity.state) || null,
    };
  }

  function findEntity(id: string): HubEntity {
    const entity = client.entities.get(client.getEntityId(id) ?? '');
    if (entity?.domain !== 'scene' || entity.state === 'unavailable') {
      throw new PlatformError('noResponse');
    }
    return entity;
  }

  /** Read afresh, since the hub replaces a whole scene with no check for a conflict. */
  async function openStored(id: string): Promise<{ configId: string; config: SceneConfig }> {
    const configId = getConfigId(findEntity(id));
    const config = configId === undefined ? null : await items.read(configId);
    if (configId === undefined || !config) throw new PlatformError('unsupported');
    return { configId, config };
  }

  function writeTarget({ accessoryId, state }: AccessoryAction, stored: SceneConfig) {
    const accessory = client.getAccessory(accessoryId);
    const entityId = client.getEntityId(accessoryId);
    if (!accessory || !entityId) throw new PlatformError('noResponse');
    const { unit } = client.getFacts();
    // An untouched target stays as it was, rather than be rounded on its way back.
    const isUntouched = isSame(readSceneState(stored[entityId], accessory, unit)?.change, state);
    return [entityId, isUntouched ? stored[entityId] : writeSceneState(state, accessory, unit)];
  }

  return {
    async listScenes() {
      await client.ready();
      const isListed = (entity: HubEntity) => isLoaded(entity) && client.isOffered(entity.entityId);
      return Promise.all(client.entities.list('scene').filter(isListed).map(describe));
    },

    async runScene(id) {
      await client.callService('scene.turn_on', findEntity(id).entityId);
    },

    async saveScene({ id, name, actions }) {
      await client.ready();
      const { configId, config } = id === null ? NEW_SCENE : await openStored(id);
      if (!readTargets(config).editable) throw new PlatformError('unsupported');
      const stored = asRecord(config.entities);
      const entities = Object.fromEntries(actions.map((action) => writeTarget(action, stored)));
      const written = { ...config, name, entities };
      if (configId === null) return client.getId((await items.create(written)).entityId);
      const saved = await items.save(configId, written);
      configs.delete(configId);
      return client.getId(saved.entityId);
    },

    async deleteScene(id) {
      await client.ready();
      await items.remove((await openStored(id)).configId);
    },
  };
}
