import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../../services/media';
import { getShareDirectory } from '../storage/temporaryFiles';

/** The copy stays until the next launch, because the receiving app reads it at any time. */
async function copyToShareDirectory(uri: string): Promise<string> {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  const source = new File(uri);
  const copy = new File(directory, source.name);
  await source.copy(copy, { overwrite: true });
  return copy.uri;
}

export const sharing: Sharing = {
  async shareFiles(uris) {
    // react-native-share's Android FileProvider covers the cache directory, but not app storage.
    const urls =
      Platform.OS === 'android' ? await Promise.all(uris.map(copyToShareDirectory)) : uris;
    await Share.open({ urls, failOnCancel: false });
  },
};
