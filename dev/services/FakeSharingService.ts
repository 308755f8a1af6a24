import type { SharingService } from '@/services/sharing/SharingService';

export class FakeSharingService implements SharingService {
  readonly copiedTexts: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];

  async copyText(text: string): Promise<void> {
    this.copiedTexts.push(text);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
