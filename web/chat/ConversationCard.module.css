.card {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm);
  border: 2px solid transparent;
  border-radius: var(--mantine-radius-lg);
  background: var(--palette-card);
  box-shadow: var(--mantine-shadow-sm);
  text-decoration: none;
}

.card:hover {
  border-color: var(--palette-border);
}

.card[aria-current='page'] {
  border-color: var(--palette-action);
}
