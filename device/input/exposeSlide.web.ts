/** In a browser the carousel's wrapper of each slide keeps the `aria-hidden` that it started with. */
export function exposeSlide(content: HTMLElement | null, isShown: boolean): void {
  content?.parentElement?.setAttribute('aria-hidden', String(!isShown));
}
