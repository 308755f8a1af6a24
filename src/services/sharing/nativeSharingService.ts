import * as Clipboard from 'expo-clipboard';
import { Linking, Share } from 'react-native';

import type { SharingService } from './SharingService';

export const nativeSharingService: SharingService = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
