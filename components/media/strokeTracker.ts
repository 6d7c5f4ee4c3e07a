// Turns touches into strokes. Only the first finger to travel draws: a palm or a second finger
// leaves no mark, whether it lands before that finger or after it.
import type { Point } from '@/catalog/media/cropFrame';

interface Contact {
  start: Point;
  end: Point;
  /** SVG path data up to the middle of the last move. */
  curve: string;
}

/** More than a resting hand wavers. */
const TRAVEL = 6;

const written = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** The short tail makes a tap leave a dot. */
const pathOf = ({ curve, end }: Contact) => `${curve}L${written(end)}l0.1 0`;

export class StrokeTracker {
  /** The touches that are drawing or still may. */
  private readonly contacts = new Map<number, Contact>();
  /** The touch whose mark shows: the latest to land, until one of them travels. */
  private leader: number | null = null;
  private isDrawing = false;

  /** The stroke in progress. */
  get path(): string | null {
    const contact = this.leader === null ? undefined : this.contacts.get(this.leader);
    return contact ? pathOf(contact) : null;
  }

  land(id: number, point: Point): void {
    if (this.isDrawing) return;
    this.contacts.set(id, { start: point, end: point, curve: `M${written(point)}` });
    this.leader = id;
  }

  move(id: number, point: Point): void {
    const contact = this.contacts.get(id);
    if (!contact) return;
    const { start, end } = contact;
    // Bending through the middle of each move hides the corners between touch events.
    const middle = { x: (end.x + point.x) / 2, y: (end.y + point.y) / 2 };
    contact.curve += `Q${written(end)} ${written(middle)}`;
    contact.end = point;
    if (this.isDrawing || Math.hypot(point.x - start.x, point.y - start.y) < TRAVEL) return;
    this.contacts.clear();
    this.contacts.set(id, contact);
    this.leader = id;
    this.isDrawing = true;
  }

  /** Returns the stroke that this finished, if any. */
  lift(id: number): string | null {
    const finished = id === this.leader ? this.path : null;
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
