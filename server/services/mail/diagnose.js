const NO_SUCH_MAILBOX = /^\d{3}[ -][45]\.(1\.[1236]|1\.10|2\.[12])\b/;
// Many servers take any sender, and refuse the account only at the recipient or the message.
const ACCOUNT_CODES = /^53[045]|^\d{3}[ -][45]\.(1\.[78]|4\.5|7\.8)\b/;
const ACCOUNT_WORDS = /send(er|ing| ?as)|relay|authenticat|not verified|daily|hourly|client host/i;

function isAboutOurAccount({ command, response }) {
  if (!["RCPT TO", "DATA"].includes(command)) return true;
  if (NO_SUCH_MAILBOX.test(response)) return false;
  const words = response.split(" ").filter((word) => !word.includes("@"));
  return ACCOUNT_CODES.test(response) || ACCOUNT_WORDS.test(words.join(" "));
}

const refusal = (problem) => ({ kind: "refusal", problem });
const delay = (problem) => ({ kind: "delay", problem });
const outage = (problem) => ({ kind: "outage", problem });

/**
 * Says what a failed send means, in words for the caterer. A refusal or a delay concerns that mail
 * alone, and an outage would meet every mail alike.
 */
export async function diagnose(error, mailer) {
  if (error.code === "ESTREAM") return refusal("Its attachment couldn't be read.");
  if (!error.responseCode) {
    return (await mailer.isReachable())
      ? delay("The connection broke while it was being sent. We keep trying.")
      : outage("The mail server can't be reached. We keep trying.");
  }
  const answer = `It said: ${error.response}`;
  if (isAboutOurAccount(error)) {
    return outage(`The mail server takes no mail from our account. We keep trying. ${answer}`);
  }
  return error.permanent
    ? refusal(`The mail server refused it. ${answer}`)
    : delay(`The mail server asked us to try later. ${answer}`);
}
