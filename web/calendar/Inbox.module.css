.inbox {
  padding-bottom: var(--mantine-spacing-xs);
  overflow-y: auto;
}

.failure {
  position: sticky;
  z-index: 1;
  top: 0;
}
