@font-face {
  font-family: Poppins;
  src: url(poppins.ttf);
  font-display: swap;
}

:root {
  --mint: linear-gradient(160deg, #2fccac, #24a88c);
  --on-mint: #06302a;
  --accent: #0b7562;
  --sheet: #fff;
  --inset: #f8fafc;
  --edge: #6b7280;
  --text: #1a1a1a;
  --quiet: #4a5565;
  --alert: #a3261b;
  --alert-ground: #fdf0ee;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  background: var(--mint);
  color: var(--text);
  font:
    1rem/1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 48px 20px 40px;
  color: var(--on-mint);
  font-size: 1.5rem;
  text-align: center;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  flex: 1;
  width: 100%;
  max-width: 30rem;
  padding: 32px 20px 40px;
  border-radius: 40px 40px 0 0;
  background: var(--sheet);
}

h1 {
  font-size: 1.5rem;
  font-weight: 400;
  line-height: 2rem;
}

p {
  color: var(--quiet);
}

label {
  display: block;
  margin-bottom: 6px;
}

input,
button {
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  font: inherit;
}

input {
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--inset);
  color: inherit;
}

input[aria-invalid] {
  border: 2px solid var(--alert);
}

button {
  margin-top: 8px;
  border: 1px solid transparent;
  border-radius: 20px;
  background: var(--mint);
  color: var(--on-mint);
  cursor: pointer;
}

button:active {
  filter: brightness(1.08);
}

button.final {
  background: var(--alert);
  color: var(--sheet);
}

a {
  padding: 10px 0;
  color: var(--accent);
  text-align: center;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.note {
  margin-top: 6px;
  font-size: 0.875rem;
}

[role='alert'] {
  color: var(--alert);
}

.banner {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--alert-ground);
}

@media (min-width: 40rem) {
  main {
    flex: none;
    margin-bottom: 48px;
    padding: 40px;
    border-radius: 40px;
  }
}
