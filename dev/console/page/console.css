:root {
  color-scheme: light dark;
  --page: light-dark(#f2f1ec, #101315);
  --card: light-dark(#fff, #1b2024);
}
body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  font:
    15px / 1.4 system-ui,
    sans-serif;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(360px, 100%), 1fr));
  gap: 12px;
}
section {
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
}
h2,
section p {
  margin: 0 0 4px;
}
h3,
section p {
  font:
    13px ui-monospace,
    monospace;
}
h3 {
  margin: 12px 0 6px;
  text-transform: uppercase;
}
button {
  min-height: 44px;
  margin: 0 6px 6px 0;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--page);
  font: inherit;
  cursor: pointer;
}
button[aria-pressed="true"] {
  background: #f9d9a0;
  color: #14171a;
  font-weight: 600;
}
#mail {
  margin-bottom: 12px;
}
/* Fixed, so that no button moves when a mail comes. */
#mails {
  height: 160px;
  overflow-y: auto;
}
summary {
  padding: 6px 0;
  cursor: pointer;
}
pre {
  margin: 0 0 8px 16px;
  white-space: pre-wrap;
}
