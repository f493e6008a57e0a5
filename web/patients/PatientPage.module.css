.record,
.summary {
  display: grid;
  gap: var(--mantine-spacing-md);
}

.summary {
  grid-template-columns: repeat(auto-fit, minmax(18rem, 1fr));
}

@media (width >= 62em) {
  .record {
    grid-template-columns: 22rem 1fr;
    align-items: start;
  }
}
