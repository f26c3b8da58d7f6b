import {
  newRentalSchema,
  rentalChangeSchema,
  rentalPageSchema,
  rentalQuerySchema,
  rentalReturnSchema,
  rentalSchema,
} from "../rental";
import type { RouteTable } from "./route-spec";

export const RENTAL_ROUTES = {
  handOver: {
    method: "post",
    path: "/vehicles/:id/rentals",
    summary: "Hand a vehicle over, or enter a past rental",
    needs: "rent_out",
    body: newRentalSchema,
    repeatable: true,
    answer: rentalSchema,
    creates: true,
    failures: ["rental_overlap"],
  },
  listRentals: {
    method: "get",
    path: "/rentals",
    summary: "List rentals across vehicles, the latest hand-over first. A guest gets their own.",
    needs: "history",
    query: rentalQuerySchema,
    answer: rentalPageSchema,
  },
  readRental: {
    method: "get",
    path: "/rentals/:id",
    summary: "Read a rental with its statement",
    needs: "history",
    answer: rentalSchema,
  },
  returnRental: {
    method: "post",
    path: "/rentals/:id/return",
    summary: "End a rental, and its guests' access",
    needs: "rent_out",
    body: rentalReturnSchema,
    answer: rentalSchema,
    failures: ["rental_overlap"],
  },
  correctRental: {
    method: "patch",
    path: "/rentals/:id",
    summary: "Correct a rental, or undo its return",
    needs: "rent_out",
    body: rentalChangeSchema,
    answer: rentalSchema,
    failures: ["rental_overlap"],
  },
  eraseRentalPositions: {
    method: "delete",
    path: "/rentals/:id/positions",
    summary: "Erase a rental's positions and addresses. Its times, distances and statement stay.",
    needs: "erase",
  },
  deleteRental: {
    method: "delete",
    path: "/rentals/:id",
    summary: "Delete a rental that was entered by mistake. Its trips stay.",
    needs: "rent_out",
  },
} as const satisfies RouteTable;
