// Finds the lines of an iCalendar file (RFC 5545). It works on bytes, because a line may be
// folded inside a UTF-8 letter, and decodes only the few lines that are asked for.

const TAB = 0x09;
const LINE_FEED = 0x0a;
const RETURN = 0x0d;
const SPACE = 0x20;
const COLON = 0x3a;
const SEMICOLON = 0x3b;
const LOWER_CASE_BIT = 0x20;
const BYTES_AT_A_TIME = 16_384;

const utf8 = new TextDecoder();

const isBreak = (byte) => byte === LINE_FEED || byte === RETURN;
const isBlank = (byte) => byte === SPACE || byte === TAB;

function hasName(bytes, start, end, name) {
  const after = start + name.length;
  if (after >= end || (bytes[after] !== COLON && bytes[after] !== SEMICOLON)) return false;
  for (let at = 0; at < name.length; at++) {
    if ((bytes[start + at] | LOWER_CASE_BIT) !== name.charCodeAt(at)) return false;
  }
  return true;
}

/** Calls `visit(name, line)` with each unfolded line that has one of these lower-case names. */
export function forEachProperty(bytes, names, visit) {
  const namesByInitial = Array.from({ length: 256 }, () => []);
  for (const name of names) namesByInitial[name.charCodeAt(0)].push(name);
  const kept = new Uint8Array(bytes.length + 1);
  const keptNames = [];

  /** Decoding many lines in one call is much quicker than a call for each. */
  function visitKept(end) {
    const lines = utf8.decode(kept.subarray(0, end)).split("\n");
    keptNames.splice(0).forEach((name, at) => visit(name, lines[at].trim()));
  }

  /** Keeps or drops the line just copied, and gives where the next one starts. */
  function endLine(lineStart, end) {
    let start = lineStart;
    // Steps over a byte-order mark, and spaces at the top of the file.
    while (start < end && (kept[start] > 0x7f || isBlank(kept[start]))) start++;
    for (const name of namesByInitial[kept[start] | LOWER_CASE_BIT]) {
      if (!hasName(kept, start, end, name)) continue;
      keptNames.push(name);
      kept[end] = LINE_FEED;
      if (end < BYTES_AT_A_TIME) return end + 1;
      visitKept(end);
      return 0;
    }
    return lineStart;
  }

  let [lineStart, end] = [0, 0];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    // Nearly every byte passes the first test, which spares it the call.
    if (byte > RETURN || !isBreak(byte)) kept[end++] = byte;
    else if (isBlank(bytes[at + 1])) at++;
    else if (!isBreak(bytes[at + 1])) lineStart = end = endLine(lineStart, end);
  }
  visitKept(endLine(lineStart, end));
}
