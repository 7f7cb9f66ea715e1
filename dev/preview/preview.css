@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'RobotoSlab-SemiBold';
  src: url('../../assets/fonts/RobotoSlab-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

body {
  background: #dae1ea;
  display: flex;
  height: 100dvh;
  justify-content: center;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex: 1;
  min-width: 0;
}

#accounts {
  display: none;
}

/* On a desktop the app keeps a phone's width, with the demo accounts beside it. */
@media (min-width: 800px) {
  #root {
    flex: 0 0 390px;
  }
  /* Sheets and dialogs render outside the root. */
  body > div:not(#root) [aria-modal] {
    left: calc(50% - 195px);
    width: 390px;
  }
  #accounts {
    display: grid;
    font: 14px 'Inter-Regular';
    gap: 8px;
    left: 24px;
    position: fixed;
    top: 24px;
  }
  #accounts button {
    background: white;
    border: 0;
    border-radius: 8px;
    cursor: pointer;
    font: inherit;
    padding: 12px;
    text-align: left;
  }
}
