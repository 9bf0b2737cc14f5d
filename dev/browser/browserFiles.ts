import type { Files, TextFile } from '@/device/files';
import { getDocumentAsync } from 'expo-document-picker';

function downloadFile({ name, mime, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mime }));
  link.download = name;
  link.click();
}

export const browserFiles: Files = {
  async pick(mimeTypes) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      base64: false,
    });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    return { uri, name: file.name, mime: file.type, sizeBytes: file.size };
  },

  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },

  deleteTemporaryFile: uri => URL.revokeObjectURL(uri),

  async save(file) {
    downloadFile(file);
    return true;
  },

  share: async file => downloadFile(file),
};
