/** A browser's screen reader takes its voice from the page. */
export function tellPlatformLanguage(language: string): void {
  document.documentElement.lang = language;
}
