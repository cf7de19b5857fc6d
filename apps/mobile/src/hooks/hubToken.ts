import type { SecretStore } from '@/domain/services/device.typings';
import type { KnownHub } from '@/store/connectionStore';

const getRef = ({ homeId }: KnownHub) => `hub.${homeId}`;

/** The token goes to both addresses, so a change to either asks for it again. */
const getAddress = ({ localUrl, remoteUrl }: KnownHub) => `${localUrl} ${remoteUrl ?? ''}`;

export function readHubToken(secrets: SecretStore, hub: KnownHub): Promise<string | null> {
  return secrets.read(getRef(hub), getAddress(hub));
}

export function writeHubToken(
  secrets: SecretStore,
  hub: KnownHub,
  token: string,
  remember: boolean,
): Promise<void> {
  return secrets.write(getRef(hub), getAddress(hub), token, remember);
}

export function removeHubToken(secrets: SecretStore, hub: KnownHub): Promise<void> {
  return secrets.remove(getRef(hub));
}
