/* Tamagui's reset removes the ring that keyboard users follow. */
#root :focus-visible:not(textarea, input[dir]) {
  outline: 2px solid #f76808;
  outline-offset: -2px;
}

/* A page scrolls from a slider. gesture-handler's own setting for this is lost at each render. */
[data-testid='step-slider'] {
  touch-action: pan-y !important;
}

/* The drag library's tiles allow no scrolling. It stops the scroll by itself once a tile is held. */
[data-testid='media-strip'] * {
  touch-action: pan-x pan-y !important;
}
