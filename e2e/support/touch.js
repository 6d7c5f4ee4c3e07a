// Real touch events, which the browser turns into scrolling, taps and zooming as a phone's does.
// A place is a locator (its centre) or a point { x, y }. Tests need `test.use({ hasTouch: true })`.
const { isDeepStrictEqual } = require('node:util');

const FRAME_MS = 16;
const DOUBLE_TAP = { gapMs: 120, reach: 40, overMs: 500 };

async function pointOf(place) {
  if (!place.boundingBox) return place;
  const before = await place.boundingBox();
  // A trial waits until the control is in view, not covered, and still for two frames.
  await place.tap({ trial: true });
  const box = await place.boundingBox();
  // It was drawn anew just then, or its sheet may only have paused.
  if (!box || !isDeepStrictEqual(box, before)) return pointOf(place);
  const { x, y, width, height } = box;
  return { x: x + width / 2, y: y + height / 2 };
}

const shifted = ({ x, y }, { dx = 0, dy = 0 }, share = 1) => ({
  x: x + dx * share,
  y: y + dy * share,
});

class Touch {
  #page;
  #session;
  #fingers = new Map();
  #lastTap = { x: 0, y: 0, at: 0 };

  constructor(page) {
    this.#page = page;
  }

  async #send(type, fingers, at) {
    this.#session ??= await this.#page.context().newCDPSession(this.#page);
    const touchPoints = [...fingers].map(([id, point]) => ({ id, ...point }));
    await this.#session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: at && at / 1000,
    });
  }

  async #tapAt(point, at) {
    await this.#send('touchStart', [[0, point]], at);
    await this.#send('touchEnd', [], at + FRAME_MS);
    this.#lastTap = { ...point, at: Date.now() };
  }

  /** Moves several fingers at once, each `{ dx, dy }` from where it is. */
  async #glide(moves, steps) {
    const starts = new Map(this.#fingers);
    for (let step = 1; step <= steps; step++) {
      for (const [finger, by] of moves)
        this.#fingers.set(finger, shifted(starts.get(finger), by, step / steps));
      await this.#send('touchMove', this.#fingers);
      await this.#page.waitForTimeout(FRAME_MS);
    }
  }

  async down(place, finger = 0) {
    this.#fingers.set(finger, await pointOf(place));
    await this.#send('touchStart', this.#fingers);
  }

  move(by, finger = 0, steps = 10) {
    return this.#glide([[finger, by]], steps);
  }

  async up(finger = 0) {
    const lifted = [[finger, this.#fingers.get(finger)]];
    this.#fingers.delete(finger);
    await this.#send('touchEnd', lifted);
  }

  /** A deliberate tap: on the spot of the last one, it waits until it is no double tap. */
  async tap(place) {
    let point = await pointOf(place);
    const { x, y, at } = this.#lastTap;
    const left = at + DOUBLE_TAP.overMs - Date.now();
    if (left > 0 && Math.hypot(point.x - x, point.y - y) < DOUBLE_TAP.reach) {
      await this.#page.waitForTimeout(left);
      point = await pointOf(place);
    }
    await this.#tapAt(point, Date.now());
  }

  /** The events carry their own times, so a busy machine cannot stretch the gap. */
  async doubleTap(place, gapMs = DOUBLE_TAP.gapMs) {
    await this.#page.waitForTimeout(DOUBLE_TAP.overMs);
    const point = await pointOf(place);
    const at = Date.now();
    await this.#tapAt(point, at);
    await this.#page.waitForTimeout(gapMs);
    await this.#tapAt(point, at + FRAME_MS + gapMs);
  }

  async hold(place, ms = 700) {
    await this.down(place);
    await this.#page.waitForTimeout(ms);
    await this.up();
  }

  /** Lifts while still moving, so a list glides on. */
  async swipe(place, by) {
    await this.down(place);
    await this.move(by);
    await this.up();
  }

  /** Holds, carries to another place, and rests there before it lets go. */
  async drag(from, to, holdMs = 700) {
    const end = await pointOf(to);
    await this.down(from);
    const start = this.#fingers.get(0);
    await this.#page.waitForTimeout(holdMs);
    await this.move({ dx: end.x - start.x, dy: end.y - start.y }, 0, 15);
    await this.#page.waitForTimeout(400);
    await this.up();
  }

  /** Two fingers go from `from` points apart to `to` points apart. */
  async pinch(place, { from = 60, to = 220 } = {}) {
    const centre = await pointOf(place);
    const dx = (to - from) / 2;
    await this.down(shifted(centre, { dx: -from / 2 }), 0);
    await this.down(shifted(centre, { dx: from / 2 }), 1);
    await this.#glide(
      [
        [0, { dx: -dx }],
        [1, { dx }],
      ],
      10,
    );
    await this.up(1);
    await this.up(0);
  }
}

module.exports = { Touch };
