import { useEffect, useMemo, useRef } from "react";
import { WebView } from "react-native-webview";
import { useServices } from "../../context/AppContext.js";

// Any other address, such as a link in the document, opens in its own app.
const OWN_FILES = ["file://*"];

/** iOS's web view shows a PDF file itself, with pinch zoom, selection and VoiceOver. */
export function PdfReader({ bytes, onUnreadable }) {
  const { files } = useServices();
  const webViewRef = useRef(null);
  const copy = useMemo(() => files.copyForViewing(bytes), [files, bytes]);
  useEffect(() => copy.remove, [copy]);

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: copy.uri }}
      originWhitelist={OWN_FILES}
      onError={onUnreadable}
      onContentProcessDidTerminate={() => webViewRef.current.reload()}
    />
  );
}
