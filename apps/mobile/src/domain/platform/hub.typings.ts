export interface HubAddress {
  /** Normalised: scheme, host and port only. */
  localUrl: string;
  /** For use away from home. */
  remoteUrl: string | null;
}

export interface HubAccess extends HubAddress {
  /** A hub has no id of its own, so the app mints one. */
  homeId: string;
  /** A long-lived access token. */
  token: string;
}
