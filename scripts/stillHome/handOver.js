// Runs inside the page, before the app has arrived. It keeps what is done on the still of Home, and
// does it again in the app.
const root = document.getElementById("root");
const still = document.getElementById("still");
// A touch's click comes a moment after the finger lifts.
const CLICK_LAG_MS = 100;
const CONTROLS = "input, button, [role=tab]";

let tapped;
let isPressed = false;

const nameOf = (control) => control.getAttribute("aria-label") ?? control.textContent;
const twinOf = (control) =>
  [...root.querySelectorAll(CONTROLS)].find((live) => nameOf(live).startsWith(nameOf(control)));
const scrollerIn = (page) => page.querySelector("main div[tabindex]");

function retype(field) {
  const live = field.value && twinOf(field);
  if (!live) return;
  // React takes no notice of a value that is simply assigned.
  live.setRangeText(field.value);
  live.dispatchEvent(new Event("input", { bubbles: true }));
  if (field === document.activeElement) {
    live.setSelectionRange(field.selectionStart, field.selectionEnd);
  }
}

function keepPlace() {
  scrollerIn(root)?.scrollBy(0, scrollerIn(still).scrollTop);
  const focused = still.querySelector(`:is(${CONTROLS}):focus`);
  if (focused) twinOf(focused)?.focus();
}

function handOver() {
  if (isPressed || !still.isConnected || !root.querySelector("button")) return;
  appWatcher.disconnect();
  still.querySelectorAll("input").forEach(retype);
  if (!tapped) keepPlace();
  still.remove();
  if (tapped) twinOf(tapped)?.click();
}

const appWatcher = new MutationObserver(handOver);

function keepTap({ target }) {
  const control = target.closest(`:is(${CONTROLS}):not(input)`);
  if (!control) return;
  tapped?.removeAttribute("aria-busy");
  tapped = control;
  tapped.setAttribute("aria-busy", "true");
}

function endPress() {
  setTimeout(() => {
    isPressed = false;
    handOver();
  }, CLICK_LAG_MS);
}

/** Style rules chose a still by the window and the system's theme, which the person may overrule. */
function keepOneStill() {
  const stills = [...still.querySelectorAll(":scope > div")];
  const shown = stills.find((one) => getComputedStyle(one).display !== "none").dataset;
  const scheme = localStorage["fornovia:options:appearance"]?.match(/light|dark/)?.[0];
  for (const one of stills) {
    if (one.dataset.layout === shown.layout && one.dataset.scheme === (scheme ?? shown.scheme)) {
      one.style.display = "flex";
    } else one.remove();
  }
}

if (location.pathname === "/") {
  appWatcher.observe(root, { childList: true, subtree: true });
  still.addEventListener("click", keepTap);
  still.addEventListener("pointerdown", () => (isPressed = true));
  still.addEventListener("pointerup", endPress);
  still.addEventListener("pointercancel", endPress);
  keepOneStill();
} else still.remove();
