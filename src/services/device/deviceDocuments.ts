import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { DocumentPicker, ShareSheet } from '../Services';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Any type, because a renamed backup has lost its own. The copy turns an Android content://
    // URI into a file that the archiver can open.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return result.canceled ? null : result.assets[0].uri;
  },
};

export const deviceShareSheet: ShareSheet = {
  shareArchive: (archiveUri) =>
    shareAsync(archiveUri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
      dialogTitle: 'Save your Markerline backup',
    }),
};
