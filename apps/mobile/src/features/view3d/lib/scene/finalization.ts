// three's renderer makes a FinalizationRegistry, which Hermes lacks. It only tidies up after what
// was never disposed, and the scene disposes all that it makes, so one that does nothing will do.
class IdleRegistry {
  register() {}
  unregister() {
    return false;
  }
}

globalThis.FinalizationRegistry ??= IdleRegistry as unknown as FinalizationRegistryConstructor;

export {};
