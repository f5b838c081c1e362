import { createHash } from 'node:crypto';
import { PassThrough, pipeline, Readable, Transform } from 'node:stream';
import { ZipFile } from 'yazl';
import { ARCHIVE_PATHS } from './paths';

const SHA256_HEX_LENGTH = 64;

export interface ArchiveEntry {
  path: string;
  sizeBytes: number;
  /** Called when the entry's turn comes, so that one file is open at a time. */
  openContent(): Promise<Readable>;
}

export function createBufferEntry(path: string, content: Buffer): ArchiveEntry {
  return {
    path,
    sizeBytes: content.length,
    openContent: () => Promise.resolve(Readable.from(content)),
  };
}

/** In the format that `sha256sum --check` reads. */
function formatChecksumLine(path: string, digest: string): string {
  return `${digest}  ${path}\n`;
}

function createChecksumEntry(
  entries: readonly ArchiveEntry[],
  lines: readonly string[],
): ArchiveEntry {
  const emptyDigest = '0'.repeat(SHA256_HEX_LENGTH);
  const emptyLines = entries.map(({ path }) => formatChecksumLine(path, emptyDigest));
  return {
    path: ARCHIVE_PATHS.checksums,
    sizeBytes: Buffer.byteLength(emptyLines.join('')),
    openContent: () => Promise.resolve(Readable.from(Buffer.from(lines.join('')))),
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
 * `entries`, then their checksums. Receipts are compressed already, so nothing is, and the size is
 * known in advance. Any failure destroys `content` before the ZIP's directory is written.
 */
export async function createZipStream(
  entries: readonly ArchiveEntry[],
  modifiedAt: Date,
): Promise<{ content: Readable; sizeBytes: number }> {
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
      checksumLines.push(formatChecksumLine(entry.path, digest)),
    );
    currentStream = pipeline(source, hashingStream, (error) => error && content.destroy(error));
    return content.destroyed ? currentStream.destroy() : currentStream;
  }

  for (const entry of [...entries, createChecksumEntry(entries, checksumLines)]) {
    const options = { size: entry.sizeBytes, compress: false, mtime: modifiedAt };
    zipFile.addReadStreamLazy(entry.path, options, (callback) => {
      openEntry(entry).then(
        (stream) => callback(null, stream),
        (error: Error) => content.destroy(error),
      );
    });
  }
  // yazl's types omit the callback's parameter.
  const sizeBytes = await new Promise<number>((resolve) =>
    zipFile.end(undefined, (totalBytes = -1) => resolve(totalBytes)),
  );
  return { content, sizeBytes };
}
