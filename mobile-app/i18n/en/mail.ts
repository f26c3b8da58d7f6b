export const mail = {
  mail: {
    code: "Code",
    codeProblem: "The code has 8 digits.",
    codeAdvice: "A code lasts 30 minutes and allows five tries. Only the newest one works.",
    resend: "Send a new code",
    resent: "A new code is on its way.",
    tooMany: "Too many codes were sent. Try again in {{wait}}.",
    confirm: {
      notice: "Confirm your email",
      why: "To get alarms by email, and to reset a forgotten password.",
      intro: "Enter the code that was sent to {{email}}. It lasts 30 minutes.",
      action: "Confirm",
      done: "Your email is confirmed",
    },
    forgot: {
      title: "Forgot password",
      intro: "Enter your account's email to get a code for a new password.",
      send: "Send code",
      lockAdvice: "Or choose Forgot password. A new one works at once.",
    },
    reset: {
      title: "Reset password",
      intro:
        "If {{email}} is the confirmed email of an account, a code is on its way. Resetting signs every other phone out.",
      askedAgain: "Asked for a new code. At most five are sent in an hour.",
      noMail:
        "No email? Look in your spam folder. If you never confirmed your address, ask the company that runs your Vanwarden service for a new password.",
    },
  },
};
