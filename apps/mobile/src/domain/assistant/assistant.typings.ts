export const AI_TIMEOUT_MS = 20_000;

export interface AiEndpoint {
  /** The API's base, without `/chat/completions`. */
  url: string;
  /** As the provider names it. */
  model: string;
  /** Sent to `url` and nowhere else. */
  key: string;
}

export interface AiMessage {
  /** Who wrote it. */
  role: 'user' | 'assistant';
  /** Plain text. */
  text: string;
}

/** Everything that leaves the device, besides the fixed instructions. */
export interface AiContext {
  /** The home in words, exactly as the user is shown it. */
  summary: string;
  /** Oldest first, ending with the user's question. */
  messages: AiMessage[];
  /** Of the answer. */
  language: 'en' | 'it';
}

/** Untrusted: nothing here has been checked against the home. */
export interface AiCard {
  /** The provider's reason. */
  text: string;
  /** Meant to name an accessory and a state. Null for plain advice. */
  action: unknown;
}

export interface AiReply {
  /** The answer to the question. */
  text: string;
  /** What it proposes. */
  cards: AiCard[];
}

export interface AiClient {
  /** Rejects with an `AiError`. */
  propose(context: AiContext): Promise<AiReply>;
}
