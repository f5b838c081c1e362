import { crc32, deflateSync } from 'node:zlib';

export type Rgb = readonly [red: number, green: number, blue: number];

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8-bit palette indexes, default compression and filtering, no interlacing. */
const PIXEL_FORMAT = Buffer.from([8, 3, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

export function encodePng(
  width: number,
  height: number,
  palette: readonly Rgb[],
  getPaletteIndex: (x: number, y: number) => number,
) {
  // Each row starts with its filter type, which stays 0.
  const rowLength = 1 + width;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      rows[y * rowLength + 1 + x] = getPaletteIndex(x, y);
    }
  }
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), PIXEL_FORMAT])),
    encodeChunk('PLTE', Buffer.from(palette.flat())),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
