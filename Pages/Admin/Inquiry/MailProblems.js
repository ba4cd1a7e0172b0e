import { formatCount } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";
import { useServices } from "../../../context/AppContext.js";

const MOST_SHOWN = 3;

export function MailProblems({ problems, leadsToDeals }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  return (
    <>
      {problems.slice(0, MOST_SHOWN).map(({ id, recipient, subject, problem, inquiryId }) => (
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
      {problems.length > MOST_SHOWN && (
        <Notice
          tone="tomato"
          text={`${formatCount(problems.length - MOST_SHOWN, "more mail")} didn't go either.`}
        />
      )}
    </>
  );
}
