import { Button } from "../../Components/Button.js";
import { Card } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Toggle } from "../../Components/form/Toggle.js";
import { useServices, useStores } from "../../context/AppContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useReminders } from "../../hooks/useReminders.js";

export function RemindersSwitch() {
  const { device, notifier } = useServices();
  const { celebrations } = useStores();
  const { isOn, isBlocked } = useReminders();
  const { run: change } = useAction(celebrations.setReminders);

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
            ? "Around 9 am, as far ahead as each date says."
            : "Off. Turn on to be reminded of your dates."
        }
        value={isOn}
        onChange={change}
      />
      {isBlocked && (
        <Notice
          tone="crust"
          text="Notifications are turned off for Fornovia. Allow them in your device's settings, and your reminders start."
        >
          <Button kind="outline" label="Open settings" onPress={device.openSettings} />
          <Button kind="quiet" label="Leave them off" onPress={() => change(false)} />
        </Notice>
      )}
    </Card>
  );
}
