import { fromByteArray } from "base64-js";
import { Suspense, lazy, useMemo, useState } from "react";
import { EmptyState } from "../EmptyState.js";
import { ErrorBoundary } from "../ErrorBoundary.js";
import { ScrollingBody } from "../Screen.js";
import { Skeleton } from "../Skeleton.js";

const PdfPages = lazy(() => import("./PdfPages.js"));

const WEB_VIEW = { useExpoDOMWebView: false, style: { flex: 1 } };

export function PdfView({ bytes }) {
  const base64 = useMemo(() => fromByteArray(bytes), [bytes]);
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (isUnreadable) {
    return (
      <EmptyState
        icon="file-document-outline"
        title="This PDF can't be shown here"
        hint="It may be damaged or need a password. Try it in another app."
      />
    );
  }
  return (
    <ErrorBoundary>
      <Suspense
        fallback={
          <ScrollingBody>
            <Skeleton />
          </ScrollingBody>
        }
      >
        <PdfPages base64={base64} onUnreadable={async () => setIsUnreadable(true)} dom={WEB_VIEW} />
      </Suspense>
    </ErrorBoundary>
  );
}
