.page {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  padding: 1.25rem var(--mantine-spacing-lg);
  overflow-y: auto;
}

:where(.page > *) {
  flex-shrink: 0;
}

@media (width < 75em) {
  .page {
    padding-inline: var(--mantine-spacing-md);
  }
}
