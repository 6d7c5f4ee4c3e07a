/* Tamagui's reset removes the ring that keyboard users follow. */
#root :focus-visible:not(textarea, input[dir]) {
  outline: 2px solid #f76808;
  outline-offset: -2px;
}
