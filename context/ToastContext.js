import { createContext, use, useCallback, useEffect, useState } from "react";

const SHOWN_MS = { basil: 3000, tomato: 8000 };

const ShowToastContext = createContext(null);
const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const show = useCallback((message, tone = "basil", action) => {
    const shown = { message, tone, action };
    setToast(shown);
    return { hide: () => setToast((current) => (current === shown ? null : current)) };
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={show}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** `toast(message, tone, action)`, where an `action` is a button's `{label, onPress}`. Gives `{hide}`. */
export const useToast = () => use(ShowToastContext);
export const useCurrentToast = () => use(CurrentToastContext);
