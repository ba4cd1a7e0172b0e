import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";
import { useServices } from "../../../context/AppContext.js";

export function AddressRequest({ inquiry: { id, deal } }) {
  const { email, requestedEmail } = deal;
  const { adminApi } = useServices();
  const moveTo = (address) => adminApi.correctEmail(id, { email: address, resend: true });
  if (!requestedEmail) return null;
  return (
    <Notice
      tone="crust"
      title="A revision gave another email"
      text={`It came from ${requestedEmail}. ${email ? `Mail and documents still go to ${email}. Moving them sends your latest mail there again.` : "No mail goes until you use it."}`}
    >
      <Button kind="outline" label="Use the new address" onPress={() => moveTo(requestedEmail)} />
      {email !== "" && <Button kind="quiet" label="Keep this one" onPress={() => moveTo(email)} />}
    </Notice>
  );
}
