import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { SharedFile, ShareSheet } from './shareSheet';

function getJsonDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-json');
}

function shareFile({ uri, mimeType, uti }: SharedFile): Promise<void> {
  return Sharing.shareAsync(uri, { mimeType, UTI: uti });
}

export const systemShareSheet: ShareSheet = {
  // expo-sharing accepts only local files on Android, and Android's `Share` ignores `url`.
  shareLink: async (url) => {
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  shareFile,
  // The file stays in the private cache directory: on Android the receiving app may read it after the sheet closes.
  shareJson: (fileName, json) => {
    const file = new File(getJsonDirectory(), fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(json);
    return shareFile({ uri: file.uri, mimeType: 'application/json', uti: 'public.json' });
  },
  removeSharedJson: () => {
    const directory = getJsonDirectory();
    if (directory.exists) directory.delete();
  },
};
