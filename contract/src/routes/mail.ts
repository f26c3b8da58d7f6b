import { z } from "zod";
import {
  forgotPasswordSchema,
  mailCodeSchema,
  passwordResetSchema,
  sessionSchema,
} from "../account";
import type { RouteTable } from "./route-spec";

export const MAIL_ROUTES = {
  readServer: {
    method: "get",
    path: "/server",
    summary: "Learn what this server offers",
    open: true,
    answer: z.object({ sendsMail: z.boolean() }),
  },
  sendConfirmation: {
    method: "post",
    path: "/me/email/code",
    summary: "Mail a new code to an address that is not confirmed",
    needs: "sign_in",
    failures: ["no_mail_server", "rate_limited"],
  },
  confirmEmail: {
    method: "post",
    path: "/me/email/confirm",
    summary: "Confirm the address with its code",
    needs: "sign_in",
    body: mailCodeSchema,
    failures: ["wrong_code", "rate_limited"],
  },
  forgotPassword: {
    method: "post",
    path: "/auth/forgot",
    summary: "Mail a reset code to a confirmed address, and answer the same for any other",
    open: true,
    body: forgotPasswordSchema,
  },
  resetPassword: {
    method: "post",
    path: "/auth/reset",
    summary: "Set a new password with a reset code, sign every phone out, and sign in",
    open: true,
    body: passwordResetSchema,
    answer: sessionSchema,
    failures: ["wrong_code", "rate_limited"],
  },
} as const satisfies RouteTable;
