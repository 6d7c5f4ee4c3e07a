/** Like Expo's native objects, it emits events and is unusable once released. */
export class SharedObject {
  isReleased = false;
  listeners = new Set();

  addListener(event, listener) {
    const entry = { event, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(event, payload) {
    for (const entry of [...this.listeners]) if (entry.event === event) entry.listener(payload);
  }

  assertUsable() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }

  release() {
    this.isReleased = true;
    this.listeners.clear();
  }
}
