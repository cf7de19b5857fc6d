import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/domain/services/files.typings';

export const files: FileExchange = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, readText: () => file.text() } : null;
  },

  async share(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
