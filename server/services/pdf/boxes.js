// A box is `{height, draw(x, y)}`. It is measured before any page is chosen for it.

/** One below another. */
export function stack(parts, gap = 0) {
  const boxes = parts.filter(Boolean);
  return {
    height: boxes.reduce((sum, { height }) => sum + gap + height, -gap),
    draw(x, y) {
      let top = y;
      for (const box of boxes) {
        box.draw(x, top);
        top += box.height + gap;
      }
    },
  };
}

/** All from the same corner. `moved` sets them side by side. */
export function layered(parts) {
  const boxes = parts.filter(Boolean);
  return {
    height: Math.max(...boxes.map(({ height }) => height)),
    draw: (x, y) => boxes.forEach((box) => box.draw(x, y)),
  };
}

export const moved = (box, across, down = 0) =>
  box && { height: down + box.height, draw: (x, y) => box.draw(x + across, y + down) };

/** Half way down this height. */
export const centered = (box, height, across = 0) => moved(box, across, (height - box.height) / 2);
