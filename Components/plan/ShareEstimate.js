import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { estimateAsText } from "@fornovia/domain/plans/summaries.js";
import { memo } from "react";
import { useServices } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useCatalog } from "../../hooks/useCatalog.js";
import { Button } from "../Button.js";

export const ShareEstimate = memo(function ShareEstimate({ plan, estimate }) {
  const { device } = useServices();
  const toast = useToast();
  const { businessName } = useCatalog("settings").data ?? DEFAULT_SETTINGS;

  async function share() {
    const text = estimateAsText(plan, estimate, businessName);
    if (device.canShareText) return device.shareText(text);
    await device.copyText(text);
    toast("Estimate copied. Paste it anywhere.");
  }

  return <Button kind="quiet" icon="share-variant-outline" label="Share" onPress={share} />;
});
