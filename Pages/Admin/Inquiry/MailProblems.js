import { formatCount } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";
import { useServices } from "../../../context/AppContext.js";

const SHOWN_AT_A_TIME = 5;

/** Only the latest shows at first, so that an outage doesn't bury what is below. */
export function MailProblems({ problems, leadsToDeals }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const [shown, setShown] = useState(1);
  return (
    <>
      {problems.slice(0, shown).map(({ id, recipient, subject, problem, inquiryId }) => (
        <Notice
          key={id}
          tone="tomato"
          icon="email-alert-outline"
          title={`Mail to ${recipient} didn't go`}
          text={`${subject}\n${problem}`}
        >
          {leadsToDeals && inquiryId && (
            <Button
              kind="outline"
              label="Open"
              onPress={() => navigation.navigate("Inquiry", { id: inquiryId })}
            />
          )}
          <Button kind="outline" label="Resend" onPress={() => adminApi.resendMail(id)} />
          <Button kind="quiet" label="Dismiss" onPress={() => adminApi.dismissMail(id)} />
        </Notice>
      ))}
      {problems.length > shown && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={`${formatCount(problems.length - shown, "more mail")} didn't go either`}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
