export const span = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_code, at) => first + at));

// Names 13 and 14 hold a font's license.
export const TRIMMING = { noLayoutClosure: true, noHinting: true, preserveNameIds: [13, 14] };
