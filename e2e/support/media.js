// Test photos and videos, drawn by the browser itself.
const { expect } = require('@playwright/test');

const GPS_MARK = 'SecretDatum';

/** An EXIF block with an orientation, and a GPS block whose map datum is GPS_MARK. */
function exif(orientation) {
  const hex = [
    '4578696600004d4d002a00000008',
    `0002 0112 0003 00000001 000${orientation}0000 8825 0004 00000001 00000026 00000000`,
    '0001 0012 0002 0000000c 00000038 00000000',
  ];
  const body = Buffer.concat([
    Buffer.from(hex.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(`${GPS_MARK}\0`),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** Seen upright it is `shape` times as wide as high, white, with `color` in its top left quarter. */
async function photo(
  page,
  { color = 'red', orientation = 1, width = 600, shape = 1.5, name = 'photo.jpg' } = {},
) {
  const base64 = await page.evaluate(
    ([color, orientation, width, shape]) => {
      const [across, down] = orientation > 4 ? [width / shape, width] : [width, width / shape];
      const canvas = Object.assign(document.createElement('canvas'), {
        width: across,
        height: down,
      });
      const context = canvas.getContext('2d');
      // Where the upright picture's top left corner lies in the stored one.
      const [right, bottom] = [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 1],
        [0, 0],
        [0, 1],
        [1, 1],
        [1, 0],
      ][orientation - 1];
      context.fillStyle = 'white';
      context.fillRect(0, 0, across, down);
      context.fillStyle = color;
      context.fillRect((right * across) / 2, (bottom * down) / 2, across / 2, down / 2);
      return canvas.toDataURL('image/jpeg').split(',')[1];
    },
    [color, orientation, width, shape],
  );
  const jpeg = Buffer.from(base64, 'base64');
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), exif(orientation), jpeg.subarray(2)]),
  };
}

/** The same scene as `photo`, with nothing at all where that is white. */
async function transparentPng(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 400 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'red' }).fillRect(0, 0, 300, 200);
    return canvas.toDataURL().split(',')[1];
  });
  return { name: 'stock.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

async function video(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise(
      (resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)),
    );
    recorder.start();
    for (let frame = 0; frame < 20; frame++) {
      context.fillStyle = `hsl(${200 + frame * 4} 70% 50%)`;
      context.fillRect(0, 0, 320, 180);
      await new Promise((resolve) => setTimeout(resolve, 80));
    }
    recorder.stop();
    return Array.from(new Uint8Array(await (await recorded).arrayBuffer()));
  });
  return { name: 'clip.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

/** A picture's own size, and the colour at the centre of each quarter, in reading order. */
function inspect(image) {
  return image.evaluate(async (node) => {
    await node.decode();
    const [width, height] = [node.naturalWidth, node.naturalHeight];
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(node, 0, 0, width, height);
    const pixels = [
      [1, 1],
      [3, 1],
      [1, 3],
      [3, 3],
    ].map(([x, y]) => [...context.getImageData((x * width) / 4, (y * height) / 4, 1, 1).data]);
    const names = { 100: 'red', '001': 'blue', 111: 'white' };
    const quarters = pixels.map(
      (pixel) =>
        names[
          pixel
            .slice(0, 3)
            .map((level) => Number(level > 128))
            .join('')
        ],
    );
    return { width, height, quarters, pixels };
  });
}

async function expectUpright(image, color = 'red') {
  await expect(async () => {
    const { width, height, quarters } = await inspect(image);
    expect(width / height).toBeCloseTo(1.5, 1);
    expect(quarters).toEqual([color, 'white', 'white', 'white']);
  }).toPass({ timeout: 15_000 });
}

module.exports = { GPS_MARK, photo, transparentPng, video, inspect, expectUpright };
