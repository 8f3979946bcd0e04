import http from 'node:http';

/** A Node request that fails with the messages of Java's network exceptions. */
export function startJavaRequest({ method, url, headers, body }) {
  const request = http.request(url, { method, headers, agent: false });
  const response = new Promise<http.IncomingMessage>((resolve, reject) => {
    request.on('response', resolve).on('error', (error) => {
      const isRefused = error.code === 'ECONNREFUSED';
      reject(new Error(isRefused ? 'Failed to connect to /127.0.0.1' : 'unexpected end of stream'));
    });
  });
  request.end(body);
  return { response, cancel: () => request.destroy() };
}

export function readResponseBody(response, onBlock) {
  return new Promise((resolve, reject) => {
    response.on('data', onBlock).on('end', resolve);
    response.on('error', () => reject(new Error('unexpected end of stream')));
  });
}

export async function readResponseText(response) {
  const blocks = [];
  await readResponseBody(response, (block) => blocks.push(block));
  return Buffer.concat(blocks).toString();
}

/** Java keeps the server's capitalisation of header names. */
export function getRawHeaders({ rawHeaders }) {
  const headers = {};
  for (let index = 0; index < rawHeaders.length; index += 2) {
    headers[rawHeaders[index]] = rawHeaders[index + 1];
  }
  return headers;
}
