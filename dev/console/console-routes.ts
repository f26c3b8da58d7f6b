import { fileURLToPath } from "node:url";
import express, { Router } from "express";
import { type DemoUnit, type SetOff, setOff } from "../demo/demo-unit";
import { SimulatedTeltonika } from "../tracker/simulated-teltonika";
import { SimulatedUnit } from "../unit/simulated-unit";
import type { ConsoleCard } from "./controls";
import { osmandCard, teltonikaCard } from "./tracker-cards";
import { unitCard } from "./unit-card";

function cardOf(demo: DemoUnit): ConsoleCard {
  const { unit } = demo;
  const go: SetOff = (how) => setOff(demo, how);
  if (unit instanceof SimulatedUnit) return unitCard(unit, go);
  return unit instanceof SimulatedTeltonika ? teltonikaCard(unit, go) : osmandCard(unit, go);
}

function describe(demo: DemoUnit) {
  const { kind, status, groups } = cardOf(demo);
  const { serial, pin } = demo.card;
  return {
    name: demo.name,
    kind,
    serial,
    pin,
    status: status.filter(Boolean).join(" · "),
    controls: Object.entries(groups).flatMap(([group, controls]) =>
      controls.flatMap((control) => (control ? { group, ...control } : [])),
    ),
  };
}

export function consoleRoutes(fleet: DemoUnit[]): Router {
  return Router()
    .use(express.static(fileURLToPath(new URL("page", import.meta.url))))
    .get("/units", (_request, response) => void response.json(fleet.map(describe)))
    .post("/units/:serial", express.json(), ({ params, body }, response) => {
      const demo = fleet.find(({ card }) => card.serial === params.serial);
      const control = demo && describe(demo).controls.find(({ label }) => label === body?.label);
      control?.press();
      response.sendStatus(control ? 204 : 404);
    });
}
