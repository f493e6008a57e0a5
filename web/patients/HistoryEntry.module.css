.entry {
  padding-block: var(--mantine-spacing-sm);
  border-top: 1px solid var(--palette-divider);
  overflow-wrap: anywhere;
}

.entry:last-child {
  padding-bottom: 0;
}

.note {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-sm);
  background: var(--palette-inset);
}

.typed {
  white-space: pre-wrap;
}
