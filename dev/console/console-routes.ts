import { fileURLToPath } from "node:url";
import express, { Router } from "express";
import type { DemoUnit } from "../demo/demo-unit";
import { controlsOf } from "./controls";

function describe(demo: DemoUnit) {
  const { armMode, alarm, batteryV } = demo.unit.firmware.board.reading;
  const status = [armMode.replace("_", " "), alarm && "alarm", `${batteryV?.toFixed(1)} V`];
  const { serial, pin } = demo.card;
  return {
    name: demo.name,
    serial,
    pin,
    status: status.filter(Boolean).join(" · "),
    controls: controlsOf(demo),
  };
}

export function consoleRoutes(fleet: DemoUnit[]): Router {
  return Router()
    .use(express.static(fileURLToPath(new URL("page", import.meta.url))))
    .get("/units", (_request, response) => void response.json(fleet.map(describe)))
    .post("/units/:serial", express.json(), ({ params, body }, response) => {
      const demo = fleet.find(({ card }) => card.serial === params.serial);
      const control = demo && controlsOf(demo).find(({ label }) => label === body?.label);
      control?.press();
      response.sendStatus(control ? 204 : 404);
    });
}
