.bubble {
  --marks-colour: var(--palette-secondary);

  align-self: flex-start;
  max-width: min(80%, 36rem);
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: 15px;
  background: var(--palette-card);
  color: var(--palette-body);
}

.bubble[data-delivery] {
  --marks-colour: var(--palette-onAction);

  align-self: flex-end;
  background: var(--palette-action);
  color: var(--palette-onAction);
}

.bubble[data-delivery='failed'] {
  --marks-colour: var(--palette-dangerText);

  background: var(--palette-dangerTile);
  color: var(--palette-body);
}

.body {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.marks {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 0.25rem;
  color: var(--marks-colour);
  font-size: var(--mantine-font-size-xs);
}
