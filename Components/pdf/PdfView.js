import { memo, useState } from "react";
import { EmptyState } from "../EmptyState.js";
import { PdfReader } from "./PdfReader";

// On Android each render sends the whole document to its page again.
export const PdfView = memo(function PdfView({ bytes }) {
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
  return <PdfReader bytes={bytes} onUnreadable={async () => setIsUnreadable(true)} />;
});
