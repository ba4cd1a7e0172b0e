"use dom";
// A browser draws this in the page. For Android, whose WebView can't show a PDF by itself, Expo
// bundles it apart.
import { toByteArray } from "base64-js";
import { IS_DOM } from "expo/dom";
import { getDocument, version } from "pdfjs-dist/legacy/build/pdf.min.mjs";
import { WorkerMessageHandler } from "pdfjs-dist/legacy/build/pdf.worker.min.mjs";
import { useEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { PdfPage } from "./PdfPage.js";
import { ZoomControls } from "./ZoomControls.js";

// pdf.js then does its work on this thread, so there is no second file to serve.
globalThis.pdfjsWorker = { WorkerMessageHandler };

// Where scripts/copyPdfFiles.js puts them.
const FILES = new URL(`${process.env.EXPO_BASE_URL || "/"}pdfjs/${version}/`, location.href);

const OPTIONS = {
  cMapUrl: `${FILES}cmaps/`,
  standardFontDataUrl: `${FILES}standard_fonts/`,
  wasmUrl: `${FILES}wasm/`,
  // The web app's content policy forbids WebAssembly, so there pdf.js takes its plain decoders.
  useWasm: IS_DOM,
  isEvalSupported: false,
  verbosity: 0,
};

/** The document's pages, or null if it can't be read. */
function usePages(base64) {
  const [pages, setPages] = useState([]);

  useEffect(() => {
    const task = getDocument({ ...OPTIONS, data: toByteArray(base64) });
    task.promise
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_page, at) => pdf.getPage(at + 1))),
      )
      .then(setPages, () => task.destroyed || setPages(null));
    return () => void task.destroy();
  }, [base64]);

  return pages;
}

export default function PdfPages({ base64, theme, bottomInset, onUnreadable }) {
  const pages = usePages(base64);
  const [zoom, setZoom] = useState(1);
  const scrollerRef = useRef(null);

  useEffect(() => {
    if (!pages) onUnreadable();
  }, [pages, onUnreadable]);

  // What is at the view's top left stays there, since that is where reading starts.
  function zoomTo(next) {
    const { scrollLeft, scrollTop } = scrollerRef.current;
    flushSync(() => setZoom(next));
    scrollerRef.current.scrollTo((scrollLeft * next) / zoom, (scrollTop * next) / zoom);
  }

  return (
    <>
      <div ref={scrollerRef} tabIndex={0} role="document" style={styles.scroller}>
        <div style={styles.pages(zoom, bottomInset)}>
          {pages?.map((page) => (
            <PdfPage key={page.pageNumber} page={page} zoom={zoom} />
          ))}
        </div>
      </div>
      {pages?.length > 0 && (
        <ZoomControls zoom={zoom} onZoom={zoomTo} theme={theme} bottomInset={bottomInset} />
      )}
    </>
  );
}

const styles = {
  scroller: { position: "absolute", inset: 0, overflow: "auto" },
  pages: (zoom, bottomInset) => ({
    width: `calc(min(100% - 24px, 820px) * ${zoom})`,
    margin: "0 auto",
    padding: `12px 12px ${64 + bottomInset}px`,
  }),
};
