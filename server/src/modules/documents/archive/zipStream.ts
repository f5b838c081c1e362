import { createHash } from 'node:crypto';
import { PassThrough, pipeline, Readable, Transform } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';
import { ARCHIVE_PATHS } from './paths';

export interface ArchiveEntry {
  path: string;
  /** The archive fails when the content has another size. */
  sizeBytes?: number;
  /** Called when the previous entry has been sent, so that one entry is in memory at a time. */
  openContent(): Promise<Readable>;
}

export function createRenderedEntry(
  path: string,
  renderContent: () => Buffer | Promise<Buffer>,
): ArchiveEntry {
  return {
    path,
    async openContent() {
      // Rendering is synchronous, so this lets the event loop serve other requests between entries.
      await setImmediate();
      return Readable.from(await renderContent());
    },
  };
}

function createHashingStream(onDigest: (digest: string) => void): Transform {
  const hash = createHash('sha256');
  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      hash.update(chunk);
      callback(null, chunk);
    },
    flush(callback) {
      onDigest(hash.digest('hex'));
      callback();
    },
  });
}

/**
 * `entries`, then their checksums in the format that `sha256sum --check` reads. The entries are
 * compressed already. Any failure destroys the stream before the ZIP's directory is written.
 */
export function createZipStream(entries: readonly ArchiveEntry[], modifiedAt: Date): Readable {
  const zipFile = new ZipFile();
  const content = zipFile.outputStream.pipe(new PassThrough());
  const checksumLines: string[] = [];
  let currentStream: Readable | undefined;
  zipFile.on('error', (error: Error) => content.destroy(error));
  // A client that disconnects would otherwise leave the current file open.
  content.on('close', () => currentStream?.destroy());

  async function openEntry(entry: ArchiveEntry): Promise<Readable> {
    const source = await entry.openContent();
    const hashingStream = createHashingStream((digest) =>
      checksumLines.push(`${digest}  ${entry.path}\n`),
    );
    currentStream = pipeline(source, hashingStream, (error) => error && content.destroy(error));
    return content.destroyed ? currentStream.destroy() : currentStream;
  }

  const checksumEntry = createRenderedEntry(ARCHIVE_PATHS.checksums, () =>
    Buffer.from(checksumLines.join('')),
  );
  for (const entry of [...entries, checksumEntry]) {
    const options = { size: entry.sizeBytes, compress: false, mtime: modifiedAt };
    zipFile.addReadStreamLazy(entry.path, options, (callback) => {
      openEntry(entry).then(
        (stream) => callback(null, stream),
        (error: Error) => content.destroy(error),
      );
    });
  }
  zipFile.end();
  return content;
}
