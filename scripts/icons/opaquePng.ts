import {crc32, deflateSync} from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const RGB_COLOR_TYPE = 2;

interface RgbaImage {
  width: number;
  height: number;
  pixels: Buffer;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/**
 * Returns a PNG without an alpha channel. resvg always writes one, and App
 * Store Connect rejects an icon that has it.
 */
export function encodeOpaquePng({width, height, pixels}: RgbaImage): Buffer {
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, RGB_COLOR_TYPE, 0, 0, 0]),
  ]);
  const scanlines = Array.from({length: height}, (_, row) => {
    const rgba = pixels.subarray(row * width * 4, (row + 1) * width * 4);
    const rgb = rgba.filter((_, index) => index % 4 !== 3);
    // The leading 0 selects the filter type "None".
    return Buffer.from([0, ...rgb]);
  });
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
