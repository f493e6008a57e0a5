.dayName {
  padding: 0.625rem 0.25rem;
  color: var(--palette-heading);
  font-weight: 500;
  white-space: nowrap;
}

.today {
  color: var(--palette-action);
  font-weight: 700;
}

.headerRule {
  border-bottom: 1px solid var(--palette-border);
}

.axisRule {
  border-right: 1px solid var(--palette-border);
}

.day {
  border: 1px solid var(--palette-border);
}

.day:focus-visible {
  outline: 2px solid var(--palette-action);
  outline-offset: -2px;
}

.dayEntries {
  margin-inline: 2px;
}

.slot {
  border: 1px solid transparent;
}

.hour {
  border-color: var(--palette-border);
}

.hourName {
  padding-right: 0.75rem;
  color: var(--palette-secondary);
  font-size: var(--mantine-font-size-xs);
}

.closed {
  background: var(--palette-shadow);
  opacity: 0.6;
}

.selection {
  background: var(--palette-bandStart);
  opacity: 0.25;
}

.now {
  border-top: 2px solid var(--palette-danger);
  pointer-events: none;
}

.entry {
  margin-bottom: 1px;
  border-left: 4px solid var(--fc-event-contrast-color);
  border-radius: var(--mantine-radius-xs);
  background-color: var(--fc-event-color);
  color: var(--palette-heading);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.125rem;
  cursor: pointer;
}

.entry:hover {
  filter: brightness(0.97);
}

.entry:focus-visible,
.lifted {
  outline: 2px solid var(--palette-action);
}

.block {
  background-image: repeating-linear-gradient(
    45deg,
    var(--palette-blockedHatch) 0 6px,
    transparent 6px 12px
  );
}

.held {
  border: 1px dashed var(--fc-event-contrast-color);
}

/* A line that doesn't fit wraps into a hidden column, so none is cut in half. */
.entryText {
  display: flex;
  flex-flow: column wrap;
  column-gap: 1rem;
  padding: 1px 2px 0 6px;
  overflow: clip;
  container-type: inline-size;
}

.line {
  width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title {
  composes: line;
  font-size: 0.8125rem;
  font-weight: 600;
}

.narrowOnly {
  display: none;
}

/* The grid itself tells the time, so a narrow entry keeps its status. */
@container (width < 5.75rem) {
  .wideOnly {
    display: none;
  }

  .narrowOnly {
    display: inline;
  }
}

/* A long block keeps its name in sight. */
.block .line {
  position: sticky;
  top: 1lh;
}

.block .title {
  top: 0;
}

.short .entryText {
  flex-flow: row nowrap;
  column-gap: 0.375rem;
  padding-top: 0;
}

.short .line {
  width: auto;
}

.short .title {
  flex: none;
  max-width: 100%;
}

.resizer {
  position: absolute;
  inset: auto 0 0;
  height: 6px;
}

.entry:hover .resizer,
.lifted .resizer {
  background: linear-gradient(var(--palette-action) 0 0) center / 1.5rem 2px
    no-repeat;
}
