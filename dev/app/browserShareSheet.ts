import { showToast } from '../../src/errors/toasts';
import type { ShareSheet } from '../../src/services/sharing/shareSheet';

function downloadFile(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

/** The browser preview has no share sheet: it shows links and downloads files. */
export const browserShareSheet: ShareSheet = {
  shareLink: (url) => Promise.resolve(showToast('info', `A phone would share ${url}`)),
  shareFile: ({ uri }) => downloadFile(uri, 'tercet-verdict'),
  shareJson: (fileName, json) =>
    downloadFile(URL.createObjectURL(new Blob([json], { type: 'application/json' })), fileName),
  removeSharedJson: () => undefined,
};
