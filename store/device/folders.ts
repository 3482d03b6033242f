import { Directory, File, Paths } from 'expo-file-system';
import attempt from 'lodash/attempt';
import { Platform } from 'react-native';

import { FILE_TYPES } from './file-types';
import { inLargePieces } from '../formats/file';
import type { Device, Folder } from '../state/device';

/** Android's leave to write in a folder outlasts a restart, so its address is kept here. iOS's does not. */
const keptAddress = () => new File(Paths.document, 'folder');

let picked: Directory | undefined;

const folderAt = (directory: Directory): Folder => ({
  async write(name, content) {
    // Android would number a second file of that name, and gives a file's name only within its address.
    directory
      .list()
      .find(({ uri }) => uri.endsWith(name))
      ?.delete();
    const file = directory.createFile(name, FILE_TYPES.json.mimeType);
    let written = 0;
    await inLargePieces(content)((text) => {
      const bytes = new TextEncoder().encode(text);
      file.write(bytes, { append: true });
      written += bytes.length;
    });
    if (file.size !== written) throw new Error('The file is not whole');
  },
});

export const folders: Device['folders'] = {
  async pick() {
    // It rejects when the user picks none.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    if (!directory) return null;
    picked = directory;
    if (Platform.OS === 'android') attempt(() => keptAddress().write(directory.uri));
    return folderAt(directory);
  },

  async remembered() {
    if (!picked && keptAddress().exists && keptAddress().size > 0)
      picked = new Directory(await keptAddress().text());
    return picked ? folderAt(picked) : null;
  },

  async forget() {
    picked = undefined;
    if (keptAddress().exists) keptAddress().delete();
  },
};
