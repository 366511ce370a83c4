@font-face {
  font-family: Cairo-Regular;
  src: url('../src/assets/fonts/Cairo-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Cairo-Medium;
  src: url('../src/assets/fonts/Cairo-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Cairo-SemiBold;
  src: url('../src/assets/fonts/Cairo-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Cairo-Bold;
  src: url('../src/assets/fonts/Cairo-Bold.ttf');
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  background: #cfd8d7;
}

/* A phone-wide column on a desktop. */
#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
