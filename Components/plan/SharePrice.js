import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { planAsText } from "@fornovia/domain/plans/summaries.js";
import { memo } from "react";
import { useServices } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useCatalog } from "../../hooks/useCatalog.js";
import { Button } from "../Button.js";

export const SharePrice = memo(function SharePrice({ plan, quote, basis = "estimate" }) {
  const { device } = useServices();
  const toast = useToast();
  const { businessName } = useCatalog("settings").data ?? DEFAULT_SETTINGS;

  async function share() {
    const text = planAsText(plan, { basis, quote }, businessName);
    if (device.canShareText) return device.shareText(text);
    await device.copyText(text);
    toast(`${basis === "estimate" ? "Estimate" : "Price"} copied. Paste it anywhere.`);
  }

  return <Button kind="quiet" icon="share-variant-outline" label="Share" onPress={share} />;
});
