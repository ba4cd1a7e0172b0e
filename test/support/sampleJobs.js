// Heavy jobs for the test of the process that runs them.
import { badInput } from "../../server/errors.js";

const kept = [];

export const processId = () => process.pid;
export const hoard = (bytes) => kept.push(Buffer.alloc(bytes, 1));
export const die = () => process.kill(process.pid, "SIGKILL");

export function refuse() {
  throw badInput({ file: "Not that one." });
}

export function runOutOfRoom() {
  throw Object.assign(new Error("No space left"), { code: "ENOSPC" });
}
