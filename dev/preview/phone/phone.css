@import '../base.css';

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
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
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font: 14px Poppins-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

.marker.pin {
  translate: -50% -100%;
}

.marker.bubble {
  translate: -50% -50%;
  padding: 0 10px;
  border: 3px solid var(--background);
  border-radius: 22px;
  color: var(--onPrimary);
}
