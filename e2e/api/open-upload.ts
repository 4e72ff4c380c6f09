import { request as httpRequest } from 'node:http';

/** An upload whose bytes the test writes itself, to stop or stall it part of the way. */
export function openUpload({ url, token }, headers = {}) {
  const request = httpRequest(`${url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  request.on('error', () => {});
  request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  return {
    request,
    response: new Promise((resolve) => request.on('response', resolve)),
    finish: () => request.end('\r\n--edge--\r\n'),
  };
}
