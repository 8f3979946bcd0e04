import { open } from 'node:fs/promises';

import { generateContent } from '@pairfold/dev/fakes/fileContent';
import { DEFAULT_CHUNK_BYTES } from '@pairfold/domain';
import { expect, onTestFinished, test } from 'vitest';

import { createClientFixture } from './clientFixture';

const FILE_BYTES = 2 ** 32 + 1;
const TAIL_BYTES = 1000;
const TAIL_OFFSET = FILE_BYTES - TAIL_BYTES;

const content = generateContent(FILE_BYTES, 'video');
const tailBytes = content.slice(TAIL_OFFSET).toBytes();

/** A sparse file occupies no disk space. */
async function createSparseFile(path, size) {
  const file = await open(path, 'w+');
  onTestFinished(() => file.close());
  await file.truncate(size);
  return file;
}

test('an upload of 4 GiB + 1 byte passes contiguous file ranges, and no bytes, to HttpClient', async () => {
  const chunks = [];
  async function sendRequest({ method, url, headers, body: [part] }) {
    if (method === 'POST') {
      return { status: 200, headers: { location: url }, bodyText: '' };
    }
    chunks.push({ contentRange: headers['Content-Range'], ...part });
    const end = part.offset + part.length;
    return end < FILE_BYTES
      ? { status: 308, headers: { range: `bytes=0-${end - 1}` }, bodyText: '' }
      : { status: 200, headers: {}, bodyText: '{"id":"1","mimeType":"video/mp4"}' };
  }
  const { store, localPath } = await createClientFixture({
    httpClient: { sendRequest },
    chunkSize: DEFAULT_CHUNK_BYTES,
  });
  await createSparseFile(localPath, FILE_BYTES);

  await store.upload('root', 'video.mp4', localPath);

  expect(chunks.map((chunk) => chunk.offset / DEFAULT_CHUNK_BYTES)).toEqual([...Array(257).keys()]);
  expect(chunks.at(-1)).toEqual({
    contentRange: 'bytes 4294967296-4294967296/4294967297',
    type: 'file',
    path: localPath,
    offset: 2 ** 32,
    length: 1,
  });
});

test('an upload streams the right bytes across the 4 GiB boundary in bounded memory', async () => {
  const { store, model, localPath } = await createClientFixture({ chunkSize: DEFAULT_CHUNK_BYTES });
  const file = await createSparseFile(localPath, FILE_BYTES);
  await file.write(tailBytes, 0, TAIL_BYTES, TAIL_OFFSET);
  const initialBytes = process.memoryUsage.rss();
  let peakBytes = 0;

  const { id } = await store.upload(
    'root',
    'video.mp4',
    localPath,
    () => (peakBytes = Math.max(peakBytes, process.memoryUsage.rss())),
    {
      // The server claims to have all but the last two chunks, which keeps the test quick.
      async onUploadUri() {
        model.uploads.listSessions()[0].content = content.slice(0, 2 ** 32 - DEFAULT_CHUNK_BYTES);
      },
    },
  );

  expect(model.getContent(id).slice(TAIL_OFFSET).toBytes()).toEqual(tailBytes);
  expect(peakBytes - initialBytes).toBeLessThan(256 * 1024 * 1024);
});

test('a download resumes across the 4 GiB boundary', async () => {
  const { store, files, localPath } = await createClientFixture();
  const { id } = files.writeFile('video.mp4', content);
  const file = await createSparseFile(localPath, TAIL_OFFSET);

  await store.download(id, localPath, { resumeOffset: TAIL_OFFSET });

  const { buffer } = await file.read(new Uint8Array(TAIL_BYTES), 0, TAIL_BYTES, TAIL_OFFSET);
  expect(buffer).toEqual(tailBytes);
  expect(await file.stat()).toMatchObject({ size: FILE_BYTES });
});
