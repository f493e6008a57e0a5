@import './fonts.css';

body {
  background: var(--palette-page);
  overflow-wrap: break-word;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

h1,
h2,
h3 {
  color: var(--palette-heading);
}

.lucide {
  flex-shrink: 0;
}
