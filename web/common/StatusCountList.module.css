.list {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr auto;
  gap: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  max-height: 24rem;
  margin: 0;
  padding: 0;
}

.row {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  place-items: center start;
}
