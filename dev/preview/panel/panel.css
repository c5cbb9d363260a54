@import '../base.css';

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 30px;
  padding: 15px;
  font-size: 13px;
}

iframe {
  flex: none;
  border: 8px solid var(--surfaceRaised);
  border-radius: 30px;
}

/* From this width the panel is beside the phone. */
@media (min-width: 1060px) {
  iframe {
    position: sticky;
    top: 15px;
  }
}

aside {
  flex: 0 1 530px;
}

header,
h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 15px;
}

h1 {
  flex: 1;
  margin: 0;
  font: 20px Poppins-SemiBold;
}

h2 {
  margin: 0;
  font: 14px Poppins-SemiBold;
}

a {
  color: var(--primary);
}

p,
small {
  margin: 0;
  color: var(--textSecondary);
  font: 12px Poppins-Regular;
}

section {
  display: grid;
  gap: 5px;
  margin-top: 8px;
  padding: 10px 15px;
  border-radius: 15px;
  background: var(--surfaceSunken);
}

button,
input {
  padding: 4px 10px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input {
  flex: 1;
}

input::placeholder {
  color: var(--textSecondary);
}

button:hover {
  border-color: var(--primary);
  cursor: pointer;
}

button:active,
button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 5px;
}

.row > span {
  width: 95px;
  color: var(--textSecondary);
}

.row > span::first-letter {
  text-transform: uppercase;
}

.notification {
  display: grid;
  text-align: left;
}
