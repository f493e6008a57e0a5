.input {
  /* The usual placeholder grey falls short of 4.5:1 on the pill's fill. */
  --input-placeholder-color: var(--palette-secondary);

  padding: 0.5625rem var(--mantine-spacing-md);
  line-height: 1.5;
}
