import { element } from "./element.js";

const cards = new Map();

function button(serial, { label, isOn }) {
  const control = element("button", label);
  control.ariaPressed = isOn ?? null;
  control.onclick = async () => {
    const headers = { "Content-Type": "application/json" };
    await fetch(`units/${serial}`, { method: "POST", headers, body: JSON.stringify({ label }) });
    await refresh();
  };
  return control;
}

function addCard({ name, kind, serial, pin }) {
  const card = { status: element("p"), controls: element("div"), shown: "" };
  const section = Object.assign(element("section"), { ariaLabel: name });
  section.append(
    element("h2", name),
    element("p", kind),
    element("p", `Serial ${serial} · PIN ${pin}`),
    card.status,
    card.controls,
  );
  document.querySelector("main").append(section);
  cards.set(serial, card);
  return card;
}

async function refresh() {
  for (const unit of await (await fetch("units")).json()) {
    const card = cards.get(unit.serial) ?? addCard(unit);
    card.status.textContent = unit.status;
    // Buttons are only replaced when they change, so that none vanishes under a click.
    if (card.shown === JSON.stringify(unit.controls)) continue;
    card.shown = JSON.stringify(unit.controls);
    const groups = [...Map.groupBy(unit.controls, ({ group }) => group)];
    card.controls.replaceChildren(
      ...groups.flatMap(([group, controls]) => [
        element("h3", group),
        ...controls.map((control) => button(unit.serial, control)),
      ]),
    );
  }
}

await refresh();
setInterval(refresh, 1000);
