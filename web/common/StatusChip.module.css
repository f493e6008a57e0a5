.chip {
  display: inline-block;
  padding: 0.1875rem 0.625rem;
  border-left: 4px solid;
  border-radius: var(--mantine-radius-xs);
  color: var(--palette-heading);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  white-space: nowrap;
}
