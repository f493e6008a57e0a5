/* Nothing to tap is under 44 high, whatever the size of its text. */
.button {
  --button-height-sm: 2.75rem;
  --button-height-md: 2.75rem;
}

.button[data-variant='outline']:not(:hover, :disabled, [data-disabled]) {
  background: var(--palette-card);
}

/* Room for the marks on Ă, Î and Ș. */
.buttonLabel {
  line-height: 1.5;
}

.input {
  --input-height-md: 2.75rem;
}

.inputLabel {
  margin-bottom: 0.25rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

/* In the usual border grey, an empty ring or box is hard to see on white. */
.choice {
  border-color: var(--palette-action);
}

.dialogTitle {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.5;
}

.segments {
  background: var(--palette-card);
}

.segmentLabel {
  padding: 0 1rem;
  font-weight: 600;
  line-height: 2.25rem;
}

.segmentLabel:not([data-active], [data-disabled]) {
  color: var(--palette-action);
}
