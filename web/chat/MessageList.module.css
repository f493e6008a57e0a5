/* Reversed, so that it opens at its end and stays there as messages arrive. */
.viewport {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  margin-block: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-sm);
  background: var(--palette-page);
  overflow-y: auto;
}

.rows {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xs);
}

/* Earlier messages push the button up; the reader's place is held by a bubble instead. */
.earlier {
  overflow-anchor: none;
}
