import { Text } from "../../../Components/Text.js";
import { Toggle } from "../../../Components/form/Toggle.js";
import { describeMail, hasEmail, sendsMail } from "./callDraft.js";

/** What the caterer settles before hanging up. */
export function Decisions({ call: { plan, onChange }, deal }) {
  return (
    <>
      <Toggle
        label={deal?.booking ? "Confirm it now" : "Book it now"}
        hint={
          deal?.booking
            ? "Or the booking stands until you do."
            : "Reserves the time, at this price."
        }
        value={plan.book}
        onChange={(book) => onChange({ book })}
      />
      {hasEmail(plan) ? (
        <Toggle
          label={plan.book ? "Mail a confirmation" : "Mail them the estimate"}
          hint={describeMail(plan)}
          value={sendsMail(plan)}
          onChange={(wantsMail) => onChange({ wantsMail })}
        />
      ) : (
        <Text kind="small" tone="muted">
          With no email, no mail goes. You can add one later.
        </Text>
      )}
    </>
  );
}
