export interface Automation {
  /** The platform's id. */
  id: string;
  /** As the platform names it. */
  name: string;
  /** Whether it runs when triggered. */
  enabled: boolean;
}

export interface AutomationPlatform {
  listAutomations(): Promise<Automation[]>;
}
