const ZOOMS = [1, 1.5, 2, 3];

const MINUS = "M5 12h14";
const PLUS = `${MINUS}M12 5v14`;

/** Plain HTML, like the pages it floats over. Android's page for them can't be pinched. */
export function ZoomControls({ zoom, onZoom, theme, bottomInset }) {
  const styles = stylesFor(theme);

  function button(label, sign, step) {
    const next = ZOOMS[ZOOMS.indexOf(zoom) + step];
    return (
      <button
        aria-label={label}
        // A truly disabled button would drop the keyboard's focus.
        aria-disabled={!next}
        onClick={() => next && onZoom(next)}
        style={{ ...styles.button, ...(!next && styles.faded) }}
      >
        <svg aria-hidden width={24} height={24}>
          <path d={sign} stroke="currentColor" strokeWidth={2} />
        </svg>
      </button>
    );
  }

  return (
    <div role="group" aria-label="Zoom" style={{ ...styles.bar, marginBottom: bottomInset }}>
      {button("Zoom out", MINUS, -1)}
      <output style={styles.figure}>{zoom * 100}%</output>
      {button("Zoom in", PLUS, 1)}
    </div>
  );
}

const stylesFor = ({ color, radius, shadow, space, touch, type }) => ({
  bar: {
    position: "absolute",
    bottom: space.md,
    left: "50%",
    transform: "translateX(-50%)",
    display: "flex",
    alignItems: "center",
    border: `1px solid ${color.rule}`,
    borderRadius: radius.round,
    color: color.text,
    background: color.card,
    boxShadow: shadow.medium,
    userSelect: "none",
  },
  button: {
    display: "grid",
    placeItems: "center",
    width: touch + space.sm,
    height: touch,
    border: 0,
    borderRadius: radius.round,
    color: "inherit",
    background: "none",
    cursor: "pointer",
    touchAction: "manipulation",
  },
  faded: { opacity: 0.35, cursor: "default" },
  figure: {
    minWidth: touch,
    textAlign: "center",
    fontFamily: `${type.label.fontFamily}, sans-serif`,
    fontSize: type.label.fontSize,
  },
});
