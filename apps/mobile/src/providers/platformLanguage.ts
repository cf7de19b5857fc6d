/** A phone's screen reader follows the system's language. */
export function tellPlatformLanguage(_language: string): void {}
