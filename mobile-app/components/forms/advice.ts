/** For a form whose request gives the same result when it is repeated. */
export const LOST_ANSWER_ADVICE = {
  unreachable: "advice.lostAnswer",
  unavailable: "advice.lostAnswer",
} as const;

/** For one that also asks for the password. */
export const PASSWORD_ADVICE = {
  ...LOST_ANSWER_ADVICE,
  rate_limited: "advice.newPassword",
} as const;

export const CODE_ADVICE = { ...LOST_ANSWER_ADVICE, wrong_code: "mail.codeAdvice" } as const;
