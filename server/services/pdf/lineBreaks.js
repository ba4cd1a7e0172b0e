// pdfkit wraps one font at a time, and only from left to right. Unicode's order for mixed text
// depends on where each line ends, so lines are broken here.
import bidiFactory from "bidi-js";
import { LineBreaker } from "linebreak";

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

/** Splits a list before each item that `starts` a group. */
function groupsOf(items, starts) {
  const groups = [];
  items.forEach((item, at) => {
    if (at === 0 || starts(item, items[at - 1])) groups.push([]);
    groups.at(-1).push(item);
  });
  return groups;
}

/** Each letter keeps its marks. */
export const reversed = (text) =>
  Array.from(graphemes.segment(text), ({ segment }) => segment)
    .reverse()
    .join("");

function lettersOf(text, fontFor) {
  const breaker = new LineBreaker(text);
  const breaks = new Set();
  for (let next; (next = breaker.nextBreak());) breaks.add(next.position);
  return Array.from(graphemes.segment(text), ({ segment, index }, at) => ({
    at,
    text: segment,
    font: fontFor(segment),
    startsWord: breaks.has(index),
  }));
}

const trimmed = (letters) =>
  letters.slice(0, letters.findLastIndex(({ text }) => text !== " ") + 1);

/** As many words to a line as fit. One that is wider than a line breaks anywhere. */
function wrap(letters, width, widthOf) {
  const words = groupsOf(letters, ({ startsWord }) => startsWord).flatMap((word) =>
    widthOf(trimmed(word)) > width ? word.map((letter) => [letter]) : [word],
  );
  const lines = [{ letters: [], width: 0 }];
  let used = 0;
  for (const word of words) {
    const wordWidth = widthOf(trimmed(word));
    if (used > 0 && used + wordWidth > width) {
      lines.push({ letters: [] });
      used = 0;
    }
    lines.at(-1).letters.push(...word);
    lines.at(-1).width = used + wordWidth;
    used += widthOf(word);
  }
  return lines;
}

/**
 * A paragraph's lines, each `{width, isRightToLeft, runs}`. Runs come in reading order. One is
 * `{text, font, isRightToLeft, place}`, and `place` sorts them from left to right.
 */
export function linesOf(paragraph, { width, fontFor, widthOfRun }) {
  const letters = lettersOf(paragraph.normalize(), fontFor);
  // bidi-js reads UTF-16 units, and would take half of an emoji for a Latin letter.
  const units = letters.map(({ text }) => text[0].toWellFormed()).join("");
  const embedding = bidi.getEmbeddingLevels(units);
  const mirrored = bidi.getMirroredCharactersMap(units, embedding.levels);
  const levelOf = ({ at }) => embedding.levels[at];

  const runsOf = (some, order) =>
    groupsOf(some, (one, last) => one.font !== last.font || levelOf(one) !== levelOf(last)).map(
      (run) => ({
        text: run
          .map(({ at, text }) => mirrored.get(at) ?? text)
          .join("")
          .replace(/\p{Bidi_Control}/gu, ""),
        font: run[0].font,
        isRightToLeft: levelOf(run[0]) % 2 === 1,
        place: order?.indexOf(run[0].at),
      }),
    );
  const widthOf = (some) => runsOf(some).reduce((sum, run) => sum + widthOfRun(run), 0);

  return wrap(letters, width, widthOf).map((line) => {
    const shown = trimmed(line.letters);
    const order = bidi.getReorderedIndices(units, embedding, shown[0]?.at, shown.at(-1)?.at);
    return {
      width: line.width,
      isRightToLeft: embedding.paragraphs[0]?.level === 1,
      runs: runsOf(shown, order),
    };
  });
}
