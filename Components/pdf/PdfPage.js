import { useEffect, useRef, useState } from "react";

// A letter page at this size is 2,500 pixels across. Much more, and a phone's browser draws nothing.
const MAX_PIXELS = 8_000_000;

async function pictureOf(page, pixelsAcross) {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(pixelsAcross / width, Math.sqrt(MAX_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement("canvas");
  Object.assign(canvas, { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

const free = (canvas) => Object.assign(canvas, { width: 1, height: 1 });

/** Holds its picture only while it is on the screen, so a long document doesn't fill memory. */
export function PdfPage({ page, zoom }) {
  const canvasRef = useRef(null);
  const [isInView, setIsInView] = useState(false);
  const [text, setText] = useState("");
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const observer = new IntersectionObserver((seen) => setIsInView(seen.at(-1).isIntersecting));
    observer.observe(canvasRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!isInView) return void free(canvas);
    let isWanted = true;

    // The old picture stays, stretched, until the new one is ready.
    async function draw() {
      // The spare half keeps it sharp under a browser's own pinch.
      const picture = await pictureOf(page, canvas.clientWidth * devicePixelRatio * 1.5);
      if (isWanted) {
        Object.assign(canvas, { width: picture.width, height: picture.height });
        canvas.getContext("2d").drawImage(picture, 0, 0);
      }
      free(picture);
      setText((await page.getTextContent()).items.map(({ str }) => str).join(" "));
    }

    const drawing = draw();
    return () => {
      isWanted = false;
      // Closing the document cancels a drawing that is under way, which is no failure.
      drawing.catch(() => null);
    };
  }, [page, zoom, isInView]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${page.pageNumber}. ${text}`}
      style={{ ...PAPER, aspectRatio: width / height }}
    />
  );
}

const PAPER = {
  display: "block",
  width: "100%",
  marginBottom: 12,
  background: "white",
  boxShadow: "0 1px 6px rgba(0, 0, 0, 0.25)",
};
