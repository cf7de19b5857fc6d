import * as v from 'valibot';

import type { SecretStore } from '@/domain/services/device.typings';

import { vault } from './vault';

const entrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ address: v.string(), secret: v.string() }),
);

const getKey = (ref: string) => `floorplan.secret.${ref}`;

export const secrets: SecretStore = {
  hasKeychain: vault.isKeychain,
  async read(ref, address) {
    // An entry that cannot be decrypted, as after a restore from a backup, is asked for again.
    const entry = v.safeParse(entrySchema, await vault.get(getKey(ref)).catch(() => null));
    return entry.success && entry.output.address === address ? entry.output.secret : null;
  },
  write: (ref, address, secret, remember) =>
    vault.set(getKey(ref), JSON.stringify({ address, secret }), remember),
  remove: (ref) => vault.remove(getKey(ref)),
};
