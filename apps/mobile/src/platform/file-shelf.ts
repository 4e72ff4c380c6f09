import { Directory, File, Paths } from 'expo-file-system';
import type { FileShelf, ShelfKind } from './file-types';
import { newId } from './ids';

export function openFileShelf(userId: string, kind: ShelfKind): FileShelf {
  const folder = new Directory(kind === 'drafts' ? Paths.document : Paths.cache, userId);

  // Filled under another name first, so that a file cut short is never taken for a whole one.
  async function add(name: string, fill: (part: File) => unknown) {
    folder.create({ idempotent: true });
    const part = new File(folder, `${newId()}.part`);
    const whole = new File(folder, name);
    try {
      await fill(part);
      await part.move(whole, { overwrite: true });
    } catch (error) {
      if (part.exists) part.delete();
      throw error;
    }
    return whole.uri;
  }

  return {
    async find(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : undefined;
    },
    copyIn: (name, sourceUri) =>
      add(name, (part) => new File(sourceUri).copy(part, { overwrite: true })),
    writeText: (name, text) => add(name, (part) => part.write(text)),
    download: (name, url, headers) =>
      add(name, (part) => File.downloadFileAsync(url, part, { headers, idempotent: true })),
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}
