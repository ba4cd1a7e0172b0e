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

// A log on a full disk loses its lines, and must not take the server with it.
const output = process.stdout.on("error", () => {});

export const createLog = (level) =>
  pino({ level, base: null, serializers: { error: withoutMessage } }, output);
