.columns {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) clamp(16rem, 20vw, 20rem);
  gap: var(--mantine-spacing-md);
  min-height: 24rem;
}

/* The calendar takes the whole width, and the inbox goes beneath it. */
@media (width < 64em) {
  .columns {
    flex: none;
    grid-template: max(24rem, 62vh) auto / minmax(0, 1fr);
  }
}

/* As wide as the longest dates, so the arrows stay under the pointer while it pages. */
.header h1 {
  flex-basis: 17rem;
}
