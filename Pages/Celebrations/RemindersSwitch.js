import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { Card } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Toggle } from "../../Components/form/Toggle.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useOption } from "../../hooks/useSaved.js";

export function RemindersSwitch() {
  const { device, notifier } = useServices();
  const { celebrations } = useStores();
  const isOn = useOption("reminders");
  const [wasDenied, setWasDenied] = useState(false);
  const { run: change } = useAction(async (wanted) =>
    setWasDenied(wanted !== (await celebrations.setReminders(wanted))),
  );

  if (!notifier.canSchedule) {
    return (
      <Notice
        icon="bell-outline"
        title="A browser can't remind you while it is closed"
        text="Dates with a reminder show on Home when they are near. For an alarm, use Add to calendar."
      />
    );
  }
  return (
    <Card>
      <Toggle
        label="Reminders"
        hint={
          isOn
            ? "At 9 am, as far ahead as each date says."
            : "Off. Turn on to be reminded of your dates."
        }
        value={isOn}
        onChange={change}
      />
      {wasDenied && (
        <Notice
          tone="crust"
          text="Notifications are turned off for Fornovia. Allow them in your device's settings, then try again."
        >
          <Button kind="outline" label="Open settings" onPress={device.openSettings} />
        </Notice>
      )}
    </Card>
  );
}
