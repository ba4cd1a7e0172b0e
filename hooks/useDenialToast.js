import { useServices } from "../context/AppContext.js";
import { useToast } from "../context/ToastContext.js";

/** Tells of a permission that was denied, with the way to the device's settings. */
export function useDenialToast() {
  const { device } = useServices();
  const toast = useToast();
  return (message) =>
    toast(message, "tomato", { label: "Open settings", onPress: device.openSettings });
}
