.report,
.headlines {
  display: grid;
  gap: var(--mantine-spacing-md);
}

/* The last period's figures, while the chosen one loads. */
.report[aria-busy='true'] {
  opacity: 0.6;
}

.headlines {
  grid-column: 1 / -1;
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
}

@media (width >= 75em) {
  .report {
    grid-template-columns: 1fr 20rem;
  }
}
