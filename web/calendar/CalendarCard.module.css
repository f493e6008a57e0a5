.frame {
  position: relative;
  flex: 1;
  min-height: 0;
}

.days {
  height: 100%;
}

/* A narrow window scrolls through the week sideways, so that its names stay readable. */
@media (width < 40em) {
  .days:not([data-view='day']) {
    display: grid;
    grid-template: 100% / 54rem;
    overflow-x: auto;
  }
}
