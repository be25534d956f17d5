@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

/* The page before the app has drawn, and the browser's own scroll bars and pickers. */
:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}
