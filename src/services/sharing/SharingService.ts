/** Hands text and links to other apps. Each method rejects when the system refuses. */
export interface SharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}
