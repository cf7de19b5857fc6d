import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const REQUIREMENTS = path.join(__dirname, 'requirements.txt');
const CACHE = path.join(
  process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'),
  'floorplan-hub',
);
const IS_SUITABLE = 'import sys; sys.exit(not (3, 14, 2) <= sys.version_info < (3, 15))';
const NO_PYTHON =
  'Home Assistant needs Python 3.14 (3.14.2 or later). Put python3.14 on PATH, or install ' +
  'micromamba (https://mamba.readthedocs.io), which then fetches it from conda-forge.';

const succeeds = (command: string, ...args: string[]) => spawnSync(command, args).status === 0;
const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, { stdio: 'inherit' });

function isHeld(lock: string): boolean {
  try {
    return process.kill(Number(readFileSync(lock, 'utf8')), 0);
  } catch {
    return false;
  }
}

/** Checkouts share the cache, so only one of them builds at a time. */
async function takeLock(lock: string): Promise<void> {
  for (;;) {
    try {
      return writeFileSync(lock, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (!existsSync(lock)) throw error;
      if (isHeld(lock)) await sleep(1000);
      else rmSync(lock, { force: true });
    }
  }
}

function createPython(folder: string): void {
  const python = ['python3.14', 'python3'].find((name) => succeeds(name, '-c', IS_SUITABLE));
  if (python) {
    run(python, '-m', 'venv', folder);
  } else if (succeeds('micromamba', '--version')) {
    run('micromamba', 'create', '-qy', '-p', folder, '-c', 'conda-forge', 'python=3.14', 'pip');
  } else {
    throw new Error(NO_PYTHON);
  }
}

/** Installs Home Assistant once per set of requirements, and returns the Python that has it. */
export async function prepareEnvironment(): Promise<string> {
  const hash = createHash('sha256').update(readFileSync(REQUIREMENTS)).digest('hex').slice(0, 12);
  const folder = path.join(CACHE, hash);
  const python = path.join(folder, 'bin', 'python');
  const finished = path.join(folder, 'finished');
  if (existsSync(finished)) return python;

  mkdirSync(CACHE, { recursive: true });
  await takeLock(`${folder}.lock`);
  try {
    if (existsSync(finished)) return python;
    console.log(`Installing Home Assistant into ${folder}. This takes a few minutes, once.`);
    rmSync(folder, { recursive: true, force: true });
    createPython(folder);
    run(python, '-m', 'pip', 'install', '-q', '--root-user-action=ignore', '-r', REQUIREMENTS);
    writeFileSync(finished, '');
    return python;
  } finally {
    rmSync(`${folder}.lock`, { force: true });
  }
}
