import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { createBufferEntry, createZipStream, type ArchiveEntry } from './zipStream';

const MODIFIED_AT = new Date('2026-10-12T09:00:00Z');

/** An entry whose content never ends. */
function createStalledEntry() {
  const source = new PassThrough();
  const openContent = vi.fn(() => Promise.resolve(source));
  return { source, entry: { path: 'stalled.jpg', sizeBytes: 10, openContent } };
}

async function readArchive(entries: ArchiveEntry[]): Promise<Buffer> {
  return buffer((await createZipStream(entries, MODIFIED_AT)).content);
}

describe('createZipStream', () => {
  it('announces its exact size', async () => {
    const entries = [createBufferEntry('Απόδειξη.txt', Buffer.from('receipt'))];
    const { content, sizeBytes } = await createZipStream(entries, MODIFIED_AT);
    expect(await buffer(content)).toHaveLength(sizeBytes);
  });

  it('opens an entry only after the previous one has ended', async () => {
    const [first, second] = [createStalledEntry(), createStalledEntry()];
    const { content } = await createZipStream([first.entry, second.entry], MODIFIED_AT);
    await once(content, 'readable');
    expect(second.entry.openContent).not.toHaveBeenCalled();
  });

  it('closes the open entry when the reader stops', async () => {
    const { source, entry } = createStalledEntry();
    const { content } = await createZipStream([entry], MODIFIED_AT);
    content.destroy();
    await expect.poll(() => source.destroyed).toBe(true);
  });

  it('fails when an entry cannot be opened', async () => {
    const openContent = () => Promise.reject(new Error('ENOENT'));
    await expect(readArchive([{ path: 'lost.jpg', sizeBytes: 10, openContent }])).rejects.toThrow(
      'ENOENT',
    );
  });

  it('fails when an entry is shorter than announced', async () => {
    const openContent = () => Promise.resolve(Readable.from(Buffer.from('short')));
    await expect(readArchive([{ path: 'cut.jpg', sizeBytes: 10, openContent }])).rejects.toThrow(
      'unexpected number of bytes',
    );
  });
});
