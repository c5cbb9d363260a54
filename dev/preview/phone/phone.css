@import '../base.css';

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* On a phone, a Text shrinks only with flexShrink, and then also below its longest word. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}

.fill {
  position: absolute;
  width: 100%;
  height: 100%;
}

.card-entry-page {
  flex: 1;
  border: 0;
}

.scanner-scene {
  background: radial-gradient(var(--surfaceSunken), var(--overlay))
    var(--background);
}

.map {
  overflow: clip;
  outline: none;
  user-select: none;
}

.map[tabindex] {
  cursor: grab;
  touch-action: none;
}

.marker {
  position: absolute;
  display: grid;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

/* react-native-web ignores thumbColor on a checked Switch. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: var(--text) !important;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
