@font-face {
  font-family: IBMPlexMono-Regular;
  src: url('../../assets/fonts/IBMPlexMono-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../../assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSerif-Regular;
  src: url('../../assets/fonts/IBMPlexSerif-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSerif-Bold;
  src: url('../../assets/fonts/IBMPlexSerif-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* native-stack hides a covered screen with `display: none`, under which FlashList never stops measuring. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* TextField draws its own focus border. */
input:focus,
textarea:focus {
  outline: none;
}

/* Phones draw scroll indicators over the content and hide them at rest. */
* {
  scrollbar-width: none;
}

.notice {
  margin: auto;
  padding: 24px;
  text-align: center;
}

/* A closed drawer leaves the tab order once it has slid shut. */
nav[aria-hidden='true'] {
  visibility: hidden;
  transition: visibility 0s 0.3s;
}

/* Multi-line inputs grow with their text, as on a phone. */
textarea {
  field-sizing: content;
}
