import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { SharedFile } from './shareSheet';

/** Writes the view to a temporary PNG file, which the library removes when the app closes. */
export async function capturePicture(viewRef: RefObject<View | null>): Promise<SharedFile> {
  const location = await captureRef(viewRef, { format: 'png', fileName: 'tercet-verdict' });
  // iOS returns a path, Android a URI.
  const uri = location.startsWith('/') ? `file://${location}` : location;
  return { uri, mimeType: 'image/png', uti: 'public.png' };
}
