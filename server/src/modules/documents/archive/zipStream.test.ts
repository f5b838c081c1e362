import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { createRenderedEntry, createZipStream, type ArchiveEntry } from './zipStream';

const MODIFIED_AT = new Date('2026-10-12T09:00:00Z');

/** An entry whose content never ends. */
function createStalledEntry() {
  const source = new PassThrough();
  const openContent = vi.fn(() => Promise.resolve(source));
  return { source, entry: { path: 'stalled.jpg', sizeBytes: 10, openContent } };
}

function readArchive(entries: ArchiveEntry[]): Promise<Buffer> {
  return buffer(createZipStream(entries, MODIFIED_AT));
}

describe('createZipStream', () => {
  it('sends an entry before it renders the next one', async () => {
    const content = createZipStream(
      [
        createRenderedEntry('first.txt', () => Buffer.from('first content')),
        createRenderedEntry('second.txt', () => new Promise(() => {})),
      ],
      MODIFIED_AT,
    );
    let receivedText = '';
    content.on('data', (chunk: Buffer) => (receivedText += chunk.toString()));
    await expect.poll(() => receivedText).toContain('first content');
  });

  it('opens an entry only after the previous one has ended', async () => {
    const [first, second] = [createStalledEntry(), createStalledEntry()];
    const content = createZipStream([first.entry, second.entry], MODIFIED_AT);
    await once(content, 'readable');
    expect(second.entry.openContent).not.toHaveBeenCalled();
  });

  it('closes the open entry when the reader stops', async () => {
    const { source, entry } = createStalledEntry();
    const content = createZipStream([entry], MODIFIED_AT);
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
