/** The app's colours, with the reader's own fonts. */
export const PAGE_STYLE = `
:root { color-scheme: light dark; --page: #F2F1EC; --panel: #FFF; --text: #14171A; --muted: #565D66;
  --divider: #DAD8D0; --caution: #F9D9A0; --alarm: #C2231A }
@media (prefers-color-scheme: dark) {
  :root { --page: #101315; --panel: #1B2024; --text: #FFF; --muted: #A6AEB7; --caution: #62400D;
    --divider: #30373D; --alarm: #FF5C4D }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 16px/1.35 system-ui, sans-serif;
  overflow-wrap: anywhere }
main { display: grid; gap: 10px; max-width: 640px; margin: auto; padding: 10px }
header, section, footer { display: grid; gap: 10px; padding: 16px; border-radius: 20px }
header { background: #C2231A; color: #FFF; --muted: #FFF; font-weight: 700 }
section { background: var(--panel) }
.old { background: var(--caution); --muted: var(--text) }
footer { color: var(--muted); font-size: 14px }
h1 { font-size: 30px; font-weight: 800; line-height: 1.15 }
h2 { font-size: 20px }
small { display: block; color: var(--muted); font-size: 13px; font-weight: 400; line-height: 1.35 }
dl { display: grid; gap: 12px }
dl div { display: flex; justify-content: space-between; gap: 16px }
dt { flex: none }
dd { font-weight: 700; text-align: right }
code { font: inherit; user-select: all }
#drawing { font-size: 14px }
#drawing ~ p { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline;
  column-gap: 16px; padding-top: 10px; border-top: 1px solid var(--divider) }
#drawing ~ p code { font-weight: 700 }
svg { background: var(--page); border-radius: 14px; fill: none; stroke-linejoin: round }
polyline { stroke: var(--alarm); stroke-width: 2.5 }
.start { fill: var(--panel); stroke: var(--text); stroke-width: 2 }
.last { fill: var(--alarm); stroke: var(--panel); stroke-width: 2 }
.bar { stroke: var(--muted) }
text { fill: var(--muted); font-size: 12px }
@media print { header { background: none; color: #000; --muted: #000 } }
`;
