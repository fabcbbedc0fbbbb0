:root {
  --teal-50: #f0fdfa;
  --teal-100: #ccfbf1;
  --teal-200: #99f6e4;
  --teal-700: #0f766e;
  --teal-800: #115e59;
  --amber-50: #fffbeb;
  --amber-200: #fde68a;
  --amber-800: #92400e;
  --emerald-700: #047857;
  --fill: #f1f5f9;
  --secondary-text: #475569;
  --text: #0f172a;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  position: relative;
  max-width: 440px;
  margin: 0 auto;
  background: var(--teal-700);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
}

button {
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

button:active,
.button:active {
  opacity: 0.8;
}

nav {
  position: absolute;
  top: 16px;
  right: 16px;
  display: flex;
  padding: 2px;
  border-radius: 24px;
  background: var(--teal-800);
}

nav button {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  color: white;
  font-size: 0.875rem;
  font-weight: 600;
}

nav button[aria-pressed="true"] {
  background: white;
  color: var(--teal-800);
}

main {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

header {
  padding: 72px 24px 32px;
}

.logo {
  width: 64px;
  height: 64px;
  padding: 16px;
  border-radius: 16px;
  background: white;
}

.logo svg {
  fill: none;
  stroke: var(--teal-700);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h1 {
  margin: 16px 0 8px;
  color: white;
  font-size: 2.25rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

header p {
  color: var(--teal-100);
  font-size: 1.125rem;
}

section {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 24px;
  border-radius: 24px 24px 0 0;
  background: white;
}

h2 {
  margin: 24px 0 16px;
  font-size: 1.125rem;
  font-weight: 600;
}

ol {
  list-style: none;
  counter-reset: step;
}

li {
  position: relative;
  padding: 2px 0 16px 40px;
  counter-increment: step;
}

li::before {
  content: counter(step);
  position: absolute;
  top: 0;
  left: 0;
  width: 28px;
  border-radius: 14px;
  background: var(--teal-100);
  color: var(--teal-800);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 28px;
  text-align: center;
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--teal-200);
  border-radius: 12px;
  background: var(--teal-50);
  color: var(--teal-700);
  font-weight: 600;
  text-decoration: none;
}

.button.primary {
  min-height: 52px;
  border: 0;
  background: var(--teal-700);
  color: white;
}

.actions {
  display: flex;
  gap: 8px;
}

.actions .button {
  flex: 1;
  margin-top: 8px;
}

[role="status"] p {
  margin-top: 8px;
  font-size: 0.875rem;
}

.copy-success {
  color: var(--emerald-700);
  font-weight: 600;
}

code {
  display: block;
  margin-top: 4px;
  padding: 12px;
  border-radius: 12px;
  background: var(--fill);
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}

.banner {
  padding: 16px;
  border: 1px solid var(--amber-200);
  border-radius: 16px;
  background: var(--amber-50);
  color: var(--amber-800);
}

footer {
  margin-top: auto;
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}

@media (min-width: 441px) {
  section {
    flex: none;
    border-radius: 24px;
  }
}
