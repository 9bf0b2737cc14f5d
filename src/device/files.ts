import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** A temporary copy of a file that the user picked. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface TextFile {
  name: string;
  mime: string;
  text: string;
}

export interface Files {
  /** Returns null if the user cancels. */
  pick(mimeTypes: string[]): Promise<PickedFile | null>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteTemporaryFile(uri: string): void;
  /** Writes UTF-8 to a directory that the user picks; false if they cancel. */
  save(file: TextFile): Promise<boolean>;
  share(file: TextFile): Promise<void>;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // ERR_PICKER_CANCELLED on Android, ERR_FILE_PICKING_CANCELLED on iOS.
    if ((error as { code?: string }).code?.endsWith('_CANCELLED')) return null;
    throw error;
  }
}

/** Android numbers a name that is taken; iOS refuses it. */
function findUnusedName(directory: Directory, name: string): string {
  if (Platform.OS === 'android') return name;
  const usedNames = new Set(directory.list().map(item => item.name));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number++) {
    candidate = name.replace(/(?=\.\w+$)/, ` (${number})`);
  }
  return candidate;
}

export function createFiles(): Files {
  // The receiving app reads a shared file later, so it is kept until next start.
  const shareDirectory = new Directory(Paths.cache, 'shared');
  if (shareDirectory.exists) shareDirectory.delete();

  return {
    async pick(mimeTypes) {
      const { assets } = await getDocumentAsync({ type: mimeTypes });
      const asset = assets?.[0];
      if (!asset) return null;
      const { uri, name, mimeType = 'application/octet-stream' } = asset;
      // Some providers report no size, so the copy is measured.
      return { uri, name, mime: mimeType, sizeBytes: new File(uri).size };
    },

    readBytes: uri => new File(uri).bytes(),

    deleteTemporaryFile(uri) {
      const file = new File(uri);
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },

    async save({ name, mime, text }) {
      const directory = await pickDirectory();
      directory?.createFile(findUnusedName(directory, name), mime).write(text);
      return directory !== null;
    },

    async share({ name, mime, text }) {
      const file = new File(shareDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: mime });
    },
  };
}
