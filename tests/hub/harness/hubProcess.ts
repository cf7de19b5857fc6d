import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { LOOPBACK } from './configuration';

const LAUNCHER = path.join(__dirname, 'launch.py');
const RESTART_EXIT_CODE = 100;
const LOG_TAIL = 4000;
const LIST_SOCKETS = `import json, psutil, sys
print(json.dumps([f"{a.ip}:{a.port}" for c in psutil.Process(int(sys.argv[1])).net_connections()
                  for a in (c.laddr, c.raddr) if a]))`;

export interface HubProcess {
  hasEnded(): boolean;
  /** Throws unless it runs, listens on `port`, and has no socket beyond the loopback. */
  assertLoopbackOnly(port: number): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the hub, and runs it again whenever it asks for a restart. */
export function runHubProcess(python: string, folder: string, onRestart: () => void): HubProcess {
  let child: ChildProcess;
  let log = '';
  let ended = false;
  const kill = () => child.kill('SIGKILL');

  function launch() {
    child = spawn(python, [LAUNCHER, '-c', folder, '--skip-pip', '--log-no-color'], {
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    child.stderr?.on('data', (chunk: Buffer) => {
      log = (log + chunk.toString()).slice(-LOG_TAIL);
      // Recovery mode may bind every interface, and loads the cloud integration.
      if (/activating recovery mode/i.test(chunk.toString())) kill();
    });
    child.on('exit', (code) => {
      ended ||= code !== RESTART_EXIT_CODE;
      if (ended) return;
      launch();
      onRestart();
    });
  }

  launch();
  process.on('exit', kill);

  return {
    hasEnded: () => ended,
    async assertLoopbackOnly(port) {
      if (ended) throw new Error(`Home Assistant stopped:\n${log}`);
      const { stdout } = await promisify(execFile)(python, ['-c', LIST_SOCKETS, `${child.pid}`]);
      const addresses: string[] = JSON.parse(stdout);
      const isLocal = (address: string) => address.startsWith(`${LOOPBACK}:`);
      if (addresses.includes(`${LOOPBACK}:${port}`) && addresses.every(isLocal)) return;
      kill();
      throw new Error(`The hub must use ${LOOPBACK} only, but has: ${addresses.join(', ')}`);
    },
    async stop() {
      process.off('exit', kill);
      if (ended) return;
      ended = true;
      kill();
      await once(child, 'exit');
    },
  };
}
