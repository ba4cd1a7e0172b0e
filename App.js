import { useFonts } from "expo-font";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./Components/ErrorBoundary.js";
import { Splash } from "./Components/Splash.js";
import { StorageAlert } from "./Components/StorageAlert.js";
import { Toast } from "./Components/Toast.js";
import { Navigator } from "./Pages/Navigation/Navigator.js";
import { FONT_FILES } from "./constants/fonts.js";
import { AppProvider } from "./context/AppContext.js";
import { ThemeProvider } from "./context/ThemeContext.js";
import { ToastProvider } from "./context/ToastContext.js";
import { useDailyRefresh } from "./hooks/useDailyRefresh.js";
import { useLiveUpdates } from "./hooks/useLiveUpdates.js";
import { useStartup } from "./hooks/useStartup.js";

// Apart from the shell, so that following one more plan doesn't redraw the navigator.
function LiveUpdates() {
  useLiveUpdates();
  useDailyRefresh();
  return null;
}

function Shell({ overlay }) {
  const hasStarted = useStartup();
  // Without its fonts the app still works, in the system's own.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  if (!hasStarted || !(hasFonts || fontError)) return <Splash />;

  return (
    <>
      <Navigator />
      <LiveUpdates />
      <StorageAlert />
      <Toast />
      {overlay}
    </>
  );
}

export default function App({ services, stores, overlay }) {
  return (
    <SafeAreaProvider>
      <AppProvider services={services} stores={stores}>
        <ThemeProvider>
          <ToastProvider>
            <ErrorBoundary>
              <Shell overlay={overlay} />
            </ErrorBoundary>
          </ToastProvider>
        </ThemeProvider>
      </AppProvider>
    </SafeAreaProvider>
  );
}
