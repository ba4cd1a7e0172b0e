import { planAsText } from "@fornovia/domain/plans/summaries.js";
import { memo } from "react";
import { useServices } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { Button } from "../Button.js";

/** Returns the function that shares a plan and its price as text. */
export function useSharePrice({ plan, quote, basis = "estimate" }) {
  const { device } = useServices();
  const toast = useToast();
  const { businessName } = useBusiness();

  return async () => {
    const text = planAsText(plan, { basis, quote }, businessName);
    if (device.canShareText) return device.shareText(text);
    await device.copyText(text);
    toast(`${basis === "estimate" ? "Estimate" : "Price"} copied. Paste it anywhere.`);
  };
}

export function ShareButton({ onPress }) {
  return <Button kind="quiet" icon="share-variant-outline" label="Share" onPress={onPress} />;
}

export const SharePrice = memo(function SharePrice(version) {
  return <ShareButton onPress={useSharePrice(version)} />;
});
