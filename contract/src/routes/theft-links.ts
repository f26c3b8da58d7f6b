import { theftLinkSchema } from "../theft-link";
import type { RouteTable } from "./route-spec";

export const THEFT_LINK_ROUTES = {
  makeTheftLink: {
    method: "post",
    path: "/vehicles/:id/theft-link",
    summary: "Report the vehicle stolen: make a link for the police, in place of any earlier one",
    needs: "report_stolen",
    answer: theftLinkSchema,
  },
  readTheftLink: {
    method: "get",
    path: "/vehicles/:id/theft-link",
    summary: "Read the link for the police, while there is one",
    needs: "report_stolen",
    answer: theftLinkSchema,
  },
  endTheftLink: {
    method: "delete",
    path: "/vehicles/:id/theft-link",
    summary: "End the link for the police, if there is one",
    needs: "report_stolen",
  },
} as const satisfies RouteTable;
