import { clear, createStore, del, get, set } from 'idb-keyval';
import type { FileShelf, ShelfKind } from './file-types';

async function fetchBlob(url: string, headers?: Record<string, string>) {
  const response = await fetch(url, { headers, cache: 'no-store' });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response.blob();
}

export function openFileShelf(userId: string, kind: ShelfKind): FileShelf {
  const store = createStore(`midfoot-${userId}-${kind}`, 'files');
  const urls = new Map<string, string>();

  function release(name: string) {
    const url = urls.get(name);
    if (url) URL.revokeObjectURL(url);
    urls.delete(name);
  }

  function expose(name: string, blob: Blob) {
    const url = urls.get(name) ?? URL.createObjectURL(blob);
    urls.set(name, url);
    return url;
  }

  async function add(name: string, blob: Blob) {
    release(name);
    const stored = set(name, blob, store);
    // A full cache only costs a download next time, but a draft has to be safe.
    await (kind === 'drafts' ? stored : stored.catch(() => {}));
    return expose(name, blob);
  }

  return {
    async find(name) {
      const blob = await get<Blob>(name, store);
      return blob && expose(name, blob);
    },
    copyIn: async (name, sourceUri) => add(name, await fetchBlob(sourceUri)),
    writeText: (name, text) => add(name, new Blob([text])),
    download: async (name, url, headers) => add(name, await fetchBlob(url, headers)),
    remove(name) {
      release(name);
      return del(name, store);
    },
    clear() {
      [...urls.keys()].forEach(release);
      return clear(store);
    },
  };
}
