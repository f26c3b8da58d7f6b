import { categoryOfCode, isUrgent } from "../event";

// The database indexes events by its own `is_serious`, so a change here needs a migration.
const WARNINGS_AND_ALL_CLEARS = [160, 161, 162, 163, 611, 620, 621, 635, 702];
const LIMITS_AND_FAULTS = [
  301, 302, 304, 307, 309, 323, 324, 332, 341, 342, 352, 360, 361, 362, 363, 364, 365, 366, 370,
  390, 405, 407, 412, 416, 417, 418, 520, 521, 522, 523, 524, 525, 526, 527, 528, 529, 530, 531,
];

/** Whether somebody should look into it. */
export function isSerious(code: number): boolean {
  return isUrgent(categoryOfCode(code))
    ? !WARNINGS_AND_ALL_CLEARS.includes(code)
    : LIMITS_AND_FAULTS.includes(code);
}
