import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '../../support/freePort';
import {
  describeTestDevices,
  LOOPBACK,
  writeConfiguration,
  type HubOptions,
} from './configuration';
import { prepareEnvironment } from './environment';
import { BOOT_TIMEOUT_MS, controlHub, type Hub } from './hubControl';
import { runHubProcess } from './hubProcess';
import { furnish, onboard } from './onboarding';
import { FLOORS } from './testHome';
import { waitFor } from './waitFor';

export interface RunningHub extends Hub {
  /** The folder that it serves as /local. */
  www: string;
  /** Rejects if the hub has died, or has left the loopback now or after a restart. */
  verify(): Promise<void>;
  /** Ends the hub and deletes its data. */
  stop(): Promise<void>;
}

/** Boots a fresh Home Assistant, and resolves once it is onboarded and running. */
export async function bootHub(options: HubOptions): Promise<RunningHub> {
  const python = await prepareEnvironment();
  const port = await findFreePort();
  const url = `http://${LOOPBACK}:${port}`;
  const folder = mkdtempSync(path.join(tmpdir(), 'floorplan-hub-'));
  writeConfiguration(folder, port, options);

  let restartFault: unknown;
  const hubProcess = runHubProcess(python, folder, () => {
    checkBoot('manifest.json').catch((error: unknown) => (restartFault ??= error));
  });

  async function checkBoot(page: string) {
    const isServing = async () => assert.ok((await fetch(`${url}/${page}`)).ok);
    // A hub that has died ends the wait too, and the next line reports its log.
    await waitFor(async () => hubProcess.hasEnded() || isServing(), BOOT_TIMEOUT_MS);
    await hubProcess.assertLoopbackOnly(port);
  }

  async function stop() {
    await hubProcess.stop();
    rmSync(folder, { recursive: true, force: true });
  }

  try {
    await checkBoot('api/onboarding');
    const hub = controlHub(await onboard(url));
    await hub.waitUntilRunning();
    return {
      ...hub,
      www: path.join(folder, 'www'),
      stop,
      async verify() {
        if (restartFault) throw restartFault;
        await hubProcess.assertLoopbackOnly(port);
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** The test home: demo devices and driven entities, in their rooms. */
export async function startHub(origins: string[]): Promise<RunningHub> {
  const hub = await bootHub({ origins, settings: describeTestDevices() });
  try {
    await furnish(hub, FLOORS);
    await hub.resetDriven();
    return hub;
  } catch (error) {
    await hub.stop();
    throw error;
  }
}
