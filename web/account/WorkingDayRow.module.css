.day {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  padding-block: 0.375rem;
  border-top: 1px solid var(--palette-divider);
}

.line {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  min-height: 2.75rem;
}

.time input {
  width: 4.75rem;
  text-align: center;
}
