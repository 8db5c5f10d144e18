@font-face {
  font-family: SourceSerif4-Bold;
  src: url('../../apps/mobile/assets/fonts/SourceSerif4-Bold.ttf');
}
@font-face {
  font-family: Geist-Regular;
  src: url('../../apps/mobile/assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: Geist-SemiBold;
  src: url('../../apps/mobile/assets/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: GeistMono-Regular;
  src: url('../../apps/mobile/assets/fonts/GeistMono-Regular.ttf');
}
@font-face {
  font-family: GeistMono-Bold;
  src: url('../../apps/mobile/assets/fonts/GeistMono-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
