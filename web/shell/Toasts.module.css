/* The foot of a narrow window belongs to the tab bar and the composer. */
@media (width < 40em) {
  .toasts[data-position='bottom-left'] {
    top: var(--mantine-spacing-xs);
    bottom: auto;
  }
}
