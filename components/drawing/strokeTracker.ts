// Turns touches into strokes. Only the first finger to travel draws: a palm or a second finger
// leaves no mark, whether it lands before that finger or after it.
import { round } from 'es-toolkit';

import type { Point } from '@/catalog/media/cropFrame';

/** More than a resting hand wavers. */
const TRAVEL = 6;
/** A move shorter than this adds nothing that can be seen. */
const STEP = 1;

const written = ({ x, y }: Point) => [round(x, 1), round(y, 1)];

function isAway({ x, y }: Point, [fromX = 0, fromY = 0]: number[], distance: number): boolean {
  return Math.hypot(x - fromX, y - fromY) >= distance;
}

export class StrokeTracker {
  /** The touches that are drawing or still may. */
  private readonly contacts = new Map<number, number[]>();
  /** The touch whose mark shows: the latest to land, until one of them travels. */
  private leader: number | null = null;
  private isDrawing = false;

  /** The stroke in progress, as x and y in turn. */
  get points(): number[] | null {
    return (this.leader === null ? undefined : this.contacts.get(this.leader)) ?? null;
  }

  land(id: number, point: Point): void {
    if (this.isDrawing) return;
    this.contacts.set(id, written(point));
    this.leader = id;
  }

  move(id: number, point: Point): void {
    const earlier = this.contacts.get(id);
    if (!earlier || !isAway(point, earlier.slice(-2), STEP)) return;
    const contact = [...earlier, ...written(point)];
    this.contacts.set(id, contact);
    if (this.isDrawing || !isAway(point, earlier, TRAVEL)) return;
    this.contacts.clear();
    this.contacts.set(id, contact);
    this.leader = id;
    this.isDrawing = true;
  }

  /** Returns the stroke that this finished, if any. */
  lift(id: number): number[] | null {
    const finished = id === this.leader ? this.points : null;
    if (finished) this.reset();
    else this.contacts.delete(id);
    return finished;
  }

  /** Whatever still touches the paper is resting on it. */
  reset(): void {
    this.contacts.clear();
    this.leader = null;
    this.isDrawing = false;
  }
}
