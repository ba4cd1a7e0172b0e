const joined = (texts, between = "\n") => texts.filter(Boolean).join(between);

const plain = ({ text }) => text;
const address = ({ label, url }) => `${label}:\n${url}`;

const BLOCKS = {
  paragraph: plain,
  quoted: plain,
  smallPrint: plain,
  facts: ({ title, rows }) =>
    joined([title, ...rows.map(({ label, value }) => `${label}: ${value}`)]),
  figure: ({ label, value, note }) => joined([`${label}: ${value}`, note]),
  button: address,
  link: address,
};

/** It has no heading, which would only repeat the subject. */
export const letterText = ({ blocks, footer }) =>
  joined([...blocks.map((block) => BLOCKS[block.kind](block)), joined(footer)], "\n\n");
