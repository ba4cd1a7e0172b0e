import { useBusiness } from "../../hooks/useBusiness.js";
import { callPhone, writeMail } from "../../utils/contactLinks.js";
import { Button } from "../Button.js";

/** Whichever of a call and a mail the caterer has set up. The `mail` starts as `{subject, body}`. */
export function ContactButtons({ mail }) {
  const { businessPhone, businessEmail } = useBusiness();
  return (
    <>
      {businessPhone !== "" && (
        <Button
          grow
          kind="outline"
          icon="phone-outline"
          label="Call us"
          onPress={() => callPhone(businessPhone)}
        />
      )}
      {businessEmail !== "" && (
        <Button
          grow
          kind="outline"
          icon="email-outline"
          label="Email us"
          onPress={() => writeMail(businessEmail, mail)}
        />
      )}
    </>
  );
}
