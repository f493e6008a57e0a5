/* The phone's Cairo, cut down to the Latin letters (U+0020-017F, U+0218-021B) and punctuation. */

@font-face {
  font-family: Cairo;
  font-weight: 400;
  font-display: swap;
  src: url('../assets/fonts/Cairo-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Cairo;
  font-weight: 500;
  font-display: swap;
  src: url('../assets/fonts/Cairo-Medium.woff2') format('woff2');
}

@font-face {
  font-family: Cairo;
  font-weight: 600;
  font-display: swap;
  src: url('../assets/fonts/Cairo-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Cairo;
  font-weight: 700;
  font-display: swap;
  src: url('../assets/fonts/Cairo-Bold.woff2') format('woff2');
}
