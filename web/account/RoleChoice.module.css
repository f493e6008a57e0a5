.choice {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--palette-border);
  border-radius: var(--mantine-radius-lg);
  text-align: center;
}

.choice:hover {
  border-color: var(--palette-action);
  background: var(--palette-iconTile);
}
