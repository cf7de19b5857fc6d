import type { Unsubscribe } from '../platform/platform.typings';

/** A secret is bound to the address it was entered for, and is given out for no other. */
export interface SecretStore {
  /** False in a browser, where a secret lasts until the tab closes unless it is remembered. */
  hasKeychain: boolean;
  /** Null if there is none for this address. */
  read(ref: string, address: string): Promise<string | null>;
  write(ref: string, address: string, secret: string, remember: boolean): Promise<void>;
  remove(ref: string): Promise<void>;
}

export interface NetworkState {
  /** Reports whether any network is joined: now, and on each change. It says nothing of the internet. */
  watch(listener: (isJoined: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** The first of the user's languages that the app speaks. */
  language: 'en' | 'it';
  /** IANA zone. */
  timeZone: string;
  /** Whether English times read 19:42 rather than 7:42 PM. */
  uses24Hours: boolean;
}
