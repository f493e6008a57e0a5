.shell {
  display: flex;
  flex: 1;
  min-height: 0;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 1.125rem;
  left: 0.75rem;
  z-index: var(--mantine-z-index-max);
  padding: 0.625rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--palette-action);
  color: var(--palette-onAction);
  font-weight: 600;
  text-decoration: none;
}

.skipLink:not(:focus) {
  transform: translateY(-5rem);
}

@media (width < 40em) {
  .shell {
    flex-direction: column-reverse;
  }
}
