.freeTime {
  justify-content: center;
  width: 100%;
  height: 2.25rem;
  padding: 0;
  border-color: var(--palette-action);
  font-weight: 700;
}

.freeTime:not([data-checked]) {
  background: var(--palette-card);
  color: var(--palette-action);
}

.freeTime:not([data-checked]):hover {
  background: var(--palette-iconTile);
}

@media (pointer: coarse) {
  .freeTime {
    height: 2.75rem;
  }
}
