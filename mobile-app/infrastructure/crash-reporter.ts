import * as Sentry from "@sentry/react-native";
import type { CrashReporter } from "@/domain/ports/phone";
import { scrub } from "@/domain/scrub";

function withoutPrivateData({
  user,
  request,
  extra,
  breadcrumbs,
  logentry,
  ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) exception.value &&= scrub(exception.value);
  return { ...event, message: event.message && scrub(event.message) };
}

/** Stays off without a DSN. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    // A native crash skips beforeSend, but these three reach native code.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    beforeSend: withoutPrivateData,
  });
  return (error) => Sentry.captureException(error);
}
