@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
}

@font-face {
  font-family: Ionicons;
  src: url('../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  font-family: Roboto, sans-serif;
  color-scheme: light dark;
}
