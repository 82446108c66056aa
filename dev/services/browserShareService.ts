import { captureRef } from 'react-native-view-shot';

import type { ShareService } from '@/services/shareService';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads what a phone would pass to its share sheet. */
export const browserShareService: ShareService = {
  shareText: async (message) =>
    downloadFile('message.txt', URL.createObjectURL(new Blob([message]))),
  shareFile: async ({ name, mimeType, content }) =>
    downloadFile(name, URL.createObjectURL(new Blob([content], { type: mimeType }))),
  shareImage: async (view) =>
    downloadFile('tap-in.png', await captureRef(view, { result: 'data-uri' })),
};
