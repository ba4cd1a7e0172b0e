import { useFonts } from "expo-font";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./Components/ErrorBoundary.js";
import { Splash } from "./Components/Splash.js";
import { StorageAlert } from "./Components/StorageAlert.js";
import { Toast } from "./Components/Toast.js";
import { LazyFreshness } from "./Pages/Navigation/LazyScreen.js";
import { Navigator } from "./Pages/Navigation/Navigator.js";
import { FONT_FILES } from "./constants/fonts.js";
import { AppProvider } from "./context/AppContext.js";
import { ThemeProvider } from "./context/ThemeContext.js";
import { ToastProvider } from "./context/ToastContext.js";
import { useStartup } from "./hooks/useStartup.js";

function Shell({ overlay }) {
  const hasStarted = useStartup();
  // Without its fonts the app still works, in the system's own.
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  if (!hasStarted || !(hasFonts || fontError)) return <Splash />;

  return (
    <>
      <Navigator />
      <LazyFreshness />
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
