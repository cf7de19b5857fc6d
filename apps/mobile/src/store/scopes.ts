export type ScopeKind = 'app' | 'home';

type Load = (scope: string, isCurrent: () => boolean) => Promise<void>;

const opened: Partial<Record<ScopeKind, { scope: string }>> = {};
const loaders: Record<ScopeKind, (() => Promise<void>)[]> = { app: [], home: [] };

/** Runs `load` whenever a scope opens, and now if one is open. Returns a way to wait for it. */
export function onScopeOpened(kind: ScopeKind, load: Load): () => Promise<void> {
  let loading = Promise.resolve();
  const start = () => {
    const current = opened[kind];
    if (current) loading = load(current.scope, () => opened[kind] === current);
    return loading;
  };
  loaders[kind].push(start);
  void start();
  return () => loading;
}

async function openScope(kind: ScopeKind, scope: string): Promise<void> {
  opened[kind] = { scope };
  await Promise.all(loaders[kind].map((start) => start()));
}

export function loadAppStores(): Promise<void> {
  return openScope('app', 'app');
}

export async function loadHomeStores(homeId: string): Promise<void> {
  if (opened.home?.scope !== homeId) await openScope('home', homeId);
}
