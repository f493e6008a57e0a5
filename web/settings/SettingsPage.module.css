.layout {
  display: grid;
  grid-template-columns: 16rem minmax(0, 44rem);
  align-items: start;
  gap: var(--mantine-spacing-md);
}

.sections {
  display: grid;
  gap: var(--mantine-spacing-xs);
}

.link {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: 0.5rem 0.75rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--palette-card);
  box-shadow: var(--mantine-shadow-sm);
  color: var(--palette-heading);
  text-decoration: none;
}

.link:hover {
  color: var(--palette-action);
}

.link[aria-current='page'] {
  background: var(--palette-action);
  color: var(--palette-onAction);
}

.tile {
  box-sizing: content-box;
  padding: 0.5rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--palette-iconTile);
  color: var(--palette-action);
}

/* On a tablet: pills above the section. */
@media (width < 75em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .sections {
    display: flex;
    flex-wrap: wrap;
  }

  .link {
    min-height: 2.75rem;
    padding-inline: 1rem;
    border-radius: var(--mantine-radius-xl);
  }

  .tile {
    display: none;
  }
}
