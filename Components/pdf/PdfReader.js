import { fromByteArray } from "base64-js";
import { Suspense, lazy, useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../context/ThemeContext.js";
import { ErrorBoundary } from "../ErrorBoundary.js";
import { ScrollingBody } from "../Screen.js";
import { Skeleton } from "../Skeleton.js";

const PdfPages = lazy(() => import("./PdfPages.js"));

// This must stay Expo's own web view. In react-native-webview, Android starts the page before
// its props exist, and it stays blank.
const WEB_VIEW = { style: { flex: 1 } };

export function PdfReader({ bytes, onUnreadable }) {
  const base64 = useMemo(() => fromByteArray(bytes), [bytes]);
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <ErrorBoundary>
      <Suspense
        fallback={
          <ScrollingBody>
            <Skeleton />
          </ScrollingBody>
        }
      >
        <PdfPages
          base64={base64}
          theme={theme}
          bottomInset={bottom}
          onUnreadable={onUnreadable}
          dom={WEB_VIEW}
        />
      </Suspense>
    </ErrorBoundary>
  );
}
