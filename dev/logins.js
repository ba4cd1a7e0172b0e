// Their codes are real ones, mailed to the catcher.
export const LOGINS = { caterer: "caterer@fornovia.test", customer: "zoe@example.test" };
