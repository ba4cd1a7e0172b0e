"use dom";
// A browser draws this in the page. On a phone, Expo bundles it apart and shows it in a WebView,
// because Android's can't show a PDF by itself.
import { toByteArray } from "base64-js";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.min.mjs";
import { WorkerMessageHandler } from "pdfjs-dist/legacy/build/pdf.worker.min.mjs";
import { useEffect, useRef, useState } from "react";

// pdf.js then does its work on this thread, so there is no second file to serve.
globalThis.pdfjsWorker = { WorkerMessageHandler };

// Sharp enough to zoom into, without a canvas too large for a phone.
const pixelsAcross = (canvas) => Math.min(canvas.clientWidth * devicePixelRatio * 2, 1640);

/** Holds its picture only while it is near the screen, so a long document doesn't fill memory. */
function Page({ page }) {
  const canvasRef = useRef(null);
  const [text, setText] = useState("");
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    const viewport = page.getViewport({
      scale: pixelsAcross(canvas) / Math.max(width, height / 3),
    });
    let work = Promise.resolve();

    async function draw(isNear) {
      Object.assign(canvas, {
        width: isNear ? viewport.width : 1,
        height: isNear ? viewport.height : 1,
      });
      if (!isNear) return;
      await page.render({ canvas, viewport }).promise;
      setText((await page.getTextContent()).items.map(({ str }) => str).join(" "));
    }

    const observer = new IntersectionObserver(
      (entries) => (work = work.then(() => draw(entries.at(-1).isIntersecting))),
    );
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      // Closing the document cancels a drawing that is under way, which is no failure.
      work.catch(() => null);
    };
  }, [page, width, height]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${page.pageNumber}. ${text}`}
      style={{ ...styles.page, aspectRatio: width / height }}
    />
  );
}

export default function PdfPages({ base64, onUnreadable }) {
  const [pages, setPages] = useState([]);

  useEffect(() => {
    const task = getDocument({
      data: toByteArray(base64),
      isEvalSupported: false,
      useWasm: false,
      verbosity: 0,
    });
    task.promise
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_page, at) => pdf.getPage(at + 1))),
      )
      .then(setPages, () => task.destroyed || setPages(null));
    return () => void task.destroy();
  }, [base64]);

  useEffect(() => {
    if (!pages) onUnreadable();
  }, [pages, onUnreadable]);

  return (
    <div tabIndex={0} role="document" style={styles.scroller}>
      {pages?.map((page) => (
        <Page key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}

const styles = {
  scroller: { position: "absolute", inset: 0, overflow: "auto", padding: 12 },
  page: {
    display: "block",
    width: "100%",
    maxWidth: 820,
    margin: "0 auto 12px",
    background: "white",
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.25)",
  },
};
