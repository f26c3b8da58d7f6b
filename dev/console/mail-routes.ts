import { Router } from "express";
import type { Mailbox } from "../tools/mailbox";

const MAILS_SHOWN = 20;

export function mailRoutes({ mails }: Mailbox): Router {
  return Router().get("/mails", (_request, response) => {
    response.json(mails.slice(-MAILS_SHOWN).reverse());
  });
}
