// A camera feed that a test can change while it runs.
const { barsOf } = require('../../testing/barcodes');

function drawFeed({ bars, photo }) {
  if (!window.cameraFeed) {
    const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 1280 });
    const feed = (window.cameraFeed = { context: canvas.getContext('2d'), tracks: [] });
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (wanted) => {
      if (!wanted.video) return open(wanted);
      const stream = canvas.captureStream();
      const [track] = stream.getTracks();
      feed.tracks.push(track);
      // A canvas sends a frame only when it is drawn on.
      const send = () => {
        feed.context.drawImage(canvas, 0, 0, 1, 1, 0, 0, 1, 1);
        if (track.readyState === 'live') setTimeout(send, 100);
      };
      send();
      return stream;
    };
  }
  const { context } = window.cameraFeed;
  const { width, height } = context.canvas;
  context.fillStyle = '#E8E4DA';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#202020';
  [...bars].forEach((bit, at) => Number(bit) && context.fillRect(242 + at * 5, 510, 5, 260));
  if (!photo) return undefined;
  const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${photo}` });
  return image.decode().then(() => {
    const scale = Math.max(width / image.width, height / image.height);
    const [across, down] = [image.width * scale, image.height * scale];
    context.drawImage(image, (width - across) / 2, (height - down) / 2, across, down);
  });
}

/** Holds a barcode, a picture's bytes or nothing before the camera, until the page is reloaded. */
const showToCamera = (page, { barcode, photo } = {}) =>
  page.evaluate(drawFeed, {
    bars: barcode ? barsOf(barcode) : '',
    photo: photo?.toString('base64'),
  });

const isCameraRunning = (page) =>
  page.evaluate(() => window.cameraFeed.tracks.some(({ readyState }) => readyState === 'live'));

module.exports = { showToCamera, isCameraRunning };
