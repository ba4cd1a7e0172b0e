import pino from "pino";

// An error's message can quote an address or a name, so only its kind and place are logged.
const withoutMessage = (error) => ({
  type: error.name,
  code: error.code,
  smtpStatus: error.responseCode,
  stack: error.stack
    ?.split("\n")
    .filter((line) => /^ {4}at /.test(line))
    .map((line) => line.trim()),
});

export const createLog = (level) =>
  pino({ level, base: null, serializers: { error: withoutMessage } });
