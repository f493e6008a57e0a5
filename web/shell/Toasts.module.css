/* In a narrow window, toasts keep clear of the tab bar. */
@media (width < 40em) {
  .toasts[data-position='bottom-left'] {
    bottom: 4.75rem;
  }
}
