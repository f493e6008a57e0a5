.table {
  white-space: nowrap;
}

.person {
  width: 34%;
  min-width: 14rem;
  white-space: normal;
  overflow-wrap: anywhere;
}

/* Stretches the name's link over its whole row. */
.rowLink::after {
  content: '';
  position: absolute;
  inset: 0;
}
