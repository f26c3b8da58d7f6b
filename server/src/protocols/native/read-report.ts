import { type Report, reportSchema } from "@vanwarden/contract";
import { describeIssues } from "../../platform/http/refusal";

/** The report, or the reason to refuse it. */
export function readReport(json: string): Report | string {
  const sent: { state?: unknown; events?: { length?: number } } = JSON.parse(json);
  const { data: report, error } = reportSchema.safeParse(sent);
  if (error) return describeIssues(error).message;
  if (report.fix || report.state || report.events?.length) return report;

  // A report with only a time is a sign of life, unless it meant to say more.
  const isSignOfLife = report.at && !sent.state && !sent.events?.length;
  return isSignOfLife ? report : "The report has no usable fix, state or event.";
}
