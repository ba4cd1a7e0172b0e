// A drawing is SVG text, or a function from a random source to one. Everything is seen from above.

export const draw = (drawing, random) =>
  [drawing]
    .flat(Infinity)
    .map((part) => (typeof part === "function" ? draw(part(random), random) : part))
    .join("");

export const disc = (radius, fill, extra = "") => `<circle r="${radius}" fill="${fill}" ${extra}/>`;

export const ring = (radius, stroke, width, extra = "") =>
  disc(radius, "none", `stroke="${stroke}" stroke-width="${width}" ${extra}`);

export const oval = (rx, ry, fill, extra = "") =>
  `<ellipse rx="${rx}" ry="${ry}" fill="${fill}" ${extra}/>`;

export const slab = (width, height, corner, fill, extra = "") =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}" ${extra}/>`;

export const outline = (path, fill, extra = "") => `<path d="${path}" fill="${fill}" ${extra}/>`;

export const line = (path, stroke, width, extra = "") =>
  outline(
    path,
    "none",
    `stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${extra}`,
  );

export const group = (attributes, ...parts) => [`<g ${attributes}>`, parts, "</g>"];

export const place = ({ x = 0, y = 0, turn = 0, scale = 1 }, ...parts) =>
  group(`transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})"`, parts);

export const movedTo = (x, y, ...parts) => place({ x, y }, parts);

export const lifted = (...parts) => group('filter="url(#lift)"', parts);
export const resting = (...parts) => group('filter="url(#rest)"', parts);
export const melted = (...parts) => group('filter="url(#melt)"', parts);

const polar = (radius, angle) => ({ x: radius * Math.cos(angle), y: radius * Math.sin(angle) });

/** A round shape with an uneven edge. */
export const blob =
  (radius, fill, { wobble = 0.2, points = 9, extra } = {}) =>
  (random) => {
    const corners = Array.from({ length: points }, (_corner, at) =>
      polar(radius * random(1 - wobble, 1 + wobble), (at / points) * 2 * Math.PI),
    );
    const halfway = (at) => {
      const [from, to] = [corners.at(at), corners[(at + 1) % points]];
      return `${(from.x + to.x) / 2} ${(from.y + to.y) / 2}`;
    };
    return outline(
      `M${halfway(-1)}${corners.map(({ x, y }, at) => `Q${x} ${y} ${halfway(at)}`).join("")}`,
      fill,
      extra,
    );
  };

const tossed = (spot, item) => (random) =>
  place({ ...spot, turn: random(360), scale: random(0.85, 1.15) }, item);

/** Spreads copies evenly over a circle, along a sunflower's spiral. */
export const scatter = (count, radius, item) => (random) => {
  const turn = random(7);
  return Array.from({ length: count }, (_item, at) =>
    tossed(
      polar(
        radius * Math.sqrt((count - at - random(0.2, 0.8)) / count),
        turn + at * 2.4 + random(0.5),
      ),
      item,
    ),
  );
};

export const strew = (count, width, height, item) => (random) =>
  Array.from({ length: count }, (_item, at) =>
    tossed(
      {
        x: width * ((at + random()) / count - 0.5),
        y: height * (((at * 0.618 + random(0.2)) % 1) - 0.5),
      },
      item,
    ),
  );

export const around = (count, radius, ...items) =>
  Array.from({ length: count }, (_item, at) =>
    place({ turn: (at * 360) / count }, place({ x: radius }, items[at % items.length])),
  );

export const inRow = (count, gap, ...items) =>
  Array.from({ length: count }, (_item, at) =>
    place({ x: (at - (count - 1) / 2) * gap }, items[at % items.length]),
  );

const shadow = (id, blur, drop, opacity) =>
  `<filter id="${id}" x="-25%" y="-25%" width="150%" height="150%" color-interpolation-filters="sRGB">
    <feDropShadow dx="${drop / 2}" dy="${drop}" stdDeviation="${blur}" flood-color="#2A1408" flood-opacity="${opacity}"/>
  </filter>`;

const glow = (id, stops, centre = "") =>
  `<radialGradient id="${id}" ${centre}>${stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join("")}</radialGradient>`;

export const picture = (drawing, random) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="540" viewBox="-400 -300 800 600"><defs>
    ${shadow("lift", 11, 12, 0.38)}${shadow("rest", 2, 3, 0.4)}
    <filter id="melt" x="-25%" y="-25%" width="150%" height="150%"><feGaussianBlur stdDeviation="2.4"/></filter>
    ${glow("crust", [
      [0.78, "#C9853C"],
      [0.88, "#F1C985"],
      [0.95, "#E3A95C"],
      [1, "#B9732F"],
    ])}
    ${glow(
      "dome",
      [
        [0, "#FFF", 0.4],
        [0.5, "#FFF", 0],
        [1, "#301505", 0.3],
      ],
      'cx=".38" cy=".35" r=".7"',
    )}
    ${glow("hollow", [
      [0.7, "#301505", 0],
      [1, "#301505", 0.2],
    ])}
  </defs>${draw(drawing, random)}</svg>`;
