export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface BackupFileService {
  /** Offers a JSON file through the system's share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
