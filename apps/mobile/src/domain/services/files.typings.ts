export interface PickedFile {
  /** Without its folder. */
  name: string;
  /** In bytes, known before it is read. */
  size: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  /** Opens the system's file picker. Null if the user chose nothing. */
  pick(): Promise<PickedFile | null>;
  /** Hands a JSON file to the share sheet, or to a browser's downloads. */
  share(name: string, text: string): Promise<void>;
}
