@font-face {
  font-family: Poppins;
  font-weight: 500;
  src: url('../../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('../../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 400;
  src: url('../../assets/fonts/Nunito-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dde1ea;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 6px solid #11151f;
  border-radius: 28px;
  background: #ffffff;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

/* An opening sheet must not scroll its still hidden content into view. */
div[data-testid='AnimatedView'] {
  overflow: clip;
}
