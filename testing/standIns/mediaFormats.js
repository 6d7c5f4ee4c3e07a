// Pictures and videos without pixels: just enough of a file to carry its size and its length.
const fs = require('node:fs');

const { pathOf } = require('./fileSystem');

const JPEG_START = Buffer.from([0xff, 0xd8]);
const JPEG_END = Buffer.from([0xff, 0xd9]);
const [FRAME, PROGRESSIVE_FRAME, COMMENT] = [0xc0, 0xc2, 0xfe];

const word = (value) => [value >> 8, value & 0xff];
const segment = (marker, body) => Buffer.from([0xff, marker, ...word(body.length + 2), ...body]);

function jpegBytes({ width, height, comment }) {
  return Buffer.concat([
    JPEG_START,
    segment(COMMENT, Buffer.from(comment)),
    segment(FRAME, [8, ...word(height), ...word(width), 1, 1, 0x11, 0]),
    JPEG_END,
  ]);
}

const isPng = (bytes) => bytes.toString('latin1', 1, 4) === 'PNG';

/** Reads the size of any JPEG or PNG, and throws for other files. */
function readPicture(uri) {
  const bytes = fs.readFileSync(pathOf(uri));
  if (isPng(bytes)) {
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }
  for (let at = 2; bytes[0] === 0xff && bytes[at] === 0xff; at += 2 + bytes.readUInt16BE(at + 2)) {
    if ([FRAME, PROGRESSIVE_FRAME].includes(bytes[at + 1])) {
      return { width: bytes.readUInt16BE(at + 7), height: bytes.readUInt16BE(at + 5) };
    }
  }
  throw new Error('Could not load the image');
}

/** What Android's JPEG encoder makes of clear pixels. */
const BLACKENED = 'black where it was clear';
const PNG_COLOR_TYPE = { at: 25, alpha: 4 };

const isTransparentPng = (bytes) =>
  isPng(bytes) && Boolean(bytes[PNG_COLOR_TYPE.at] & PNG_COLOR_TYPE.alpha);

/** The start of an MP4 file, whose media data run to its end. */
const VIDEO_START = '\0\0\0\x08ftyp\0\0\0\0mdat';

const videoBytes = (facts) => VIDEO_START + JSON.stringify(facts);

/** Returns { durationMs, width, height }, and throws for a file that is no video. */
const readVideo = (uri) =>
  JSON.parse(fs.readFileSync(pathOf(uri), 'utf8').replace(VIDEO_START, ''));

module.exports = { BLACKENED, isTransparentPng, jpegBytes, readPicture, videoBytes, readVideo };
