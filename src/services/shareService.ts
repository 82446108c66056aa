import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Opens the system's share sheet. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shares a PNG of `view`, which needs `collapsable={false}` on Android. */
  shareImage(view: View): Promise<void>;
}

export const deviceShareService: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareImage(view) {
    await shareAsync(await captureRef(view, { format: 'png' }), { mimeType: 'image/png' });
  },
};
