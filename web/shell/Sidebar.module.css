.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 1.625rem;
  width: 13.5rem;
  padding: 1.375rem 0.75rem 1.25rem;
  overflow-y: auto;
  background: var(--palette-card);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding-inline: 0.5rem;
}

.appName {
  color: var(--palette-heading);
  font-size: 1.375rem;
  font-weight: 700;
}

.links {
  display: grid;
  gap: 0.25rem;
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--palette-body);
  font-weight: 500;
  text-decoration: none;
}

/* A link is pending while its page downloads. */
.link:hover,
.link:global(.pending) {
  background: var(--palette-inset);
}

.link[aria-current='page'] {
  background: var(--palette-page);
  color: var(--palette-action);
  font-weight: 700;
}

.count {
  margin-left: auto;
}

.dentist {
  margin-top: auto;
  padding-inline: 0.75rem;
}

/* On a tablet: a rail of icons over labels. */
@media (width < 75em) {
  .sidebar {
    width: 5.5rem;
    padding-inline: 0.375rem;
  }

  .brand {
    justify-content: center;
  }

  .appName,
  .dentist {
    display: none;
  }

  .link {
    flex-direction: column;
    gap: 0.125rem;
    padding: 0.625rem 0 0.375rem;
    font-size: var(--mantine-font-size-xs);
  }

  .count {
    position: absolute;
    top: 0.125rem;
    left: calc(50% + 0.25rem);
  }
}

/* In a narrow window: a tab bar. */
@media (width < 40em) {
  .sidebar {
    width: auto;
    padding: 0.25rem;
  }

  .brand {
    display: none;
  }

  .links {
    grid-auto-flow: column;
  }
}
