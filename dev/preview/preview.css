@font-face {
  font-family: Cairo-Regular;
  src: url('../../src/assets/fonts/Cairo-Regular.ttf');
}

@font-face {
  font-family: Cairo-Medium;
  src: url('../../src/assets/fonts/Cairo-Medium.ttf');
}

@font-face {
  font-family: Cairo-SemiBold;
  src: url('../../src/assets/fonts/Cairo-SemiBold.ttf');
}

@font-face {
  font-family: Cairo-Bold;
  src: url('../../src/assets/fonts/Cairo-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}

/* The transform keeps sheets and dialogs within the phone's width. */
body {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a field. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
