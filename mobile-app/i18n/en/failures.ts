export const failures = {
  failures: {
    unreachable: "The server can't be reached. Check your connection and try again.",
    unavailable: "The server is not available just now. Try again shortly.",
    internal: "Something went wrong. Try again.",
    invalid: "The server did not accept these entries.",
    too_large: "That is too long.",
    unauthorized: "You were signed out. Sign in again to keep getting alerts.",
    wrong_password: "The password is wrong.",
    wrong_code: "The code is wrong or no longer valid.",
    forbidden: "Your role on this vehicle doesn't allow that.",
    not_found: "This is no longer in your account.",
    email_taken: "That email already has an account.",
    already_linked: "This unit already belongs to an account. It must be removed there first.",
    pin_replaced: "That PIN has been replaced meanwhile. Make a new one.",
    command_pending: "Another command is still pending.",
    not_cancellable: "Too late: the command has gone to the unit.",
    no_push_relay: "This server is not set up to send alerts. Ask its operator.",
    no_push_token: "This phone is not registered for alerts. Restart the app and try again.",
    no_mail_server: "This server is not set up to send mail. Ask its operator.",
    not_fitted: "This vehicle does not have that equipment.",
    gas_alarm: "Not possible during a gas alarm.",
    on_ferry: "The heater stays off while Ferry is on.",
    in_workshop: "The heater stays off while Workshop is on.",
    battery_low: "Battery too low",
    zones_open: "A zone is open.",
    rate_limited: "Too many failed attempts. Try again in {{wait}}.",
  },
  wait: {
    minute: "1 minute",
    minutes: "{{n}} minutes",
    hour: "1 hour",
    hours: "{{n}} hours",
  },
  advice: {
    lostAnswer: "It may have gone through all the same. Trying again is safe.",
    newPassword:
      "Or ask the company that runs your Vanwarden service for a new password, which works at once.",
    newPin:
      "Or ask the company that runs your Vanwarden service for a new PIN, which works at once.",
    formerOwner:
      "If you can't reach that owner, the company that runs your Vanwarden service can release it.",
  },
};
