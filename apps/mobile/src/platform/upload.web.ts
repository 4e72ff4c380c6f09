import type { UploadRequest } from './file-types';

// XMLHttpRequest, because `fetch` does not report how much it has sent.
export async function uploadFile(
  uri: string,
  { url, headers, onProgress, signal }: UploadRequest,
): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append('file', await (await fetch(uri, { signal })).blob());
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload stopped.'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
