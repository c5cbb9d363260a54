@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

/* renderPage.ts defines a custom property for each theme colour. */
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: Poppins-Regular, sans-serif;
}
