.panes {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / clamp(17.5rem, 32%, 24rem) minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  min-height: 20rem;
}

.list,
.thread {
  display: flex;
  flex-direction: column;
}

/* The padding keeps shadows and focus rings from being cut by the scrolling edge. */
.list {
  gap: var(--mantine-spacing-xs);
  margin: -0.375rem;
  padding: 0.375rem;
  overflow-y: auto;
}

@media (width < 48em) {
  .panes {
    grid-template-columns: minmax(0, 1fr);
  }

  .panes[data-shows='thread'] .list,
  .panes[data-shows='list'] .thread {
    display: none;
  }
}
