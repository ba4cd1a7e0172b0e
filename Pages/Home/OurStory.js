import { Button } from "../../Components/Button.js";
import { Card, Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useCatalog } from "../../hooks/useCatalog.js";

/** Leads to what the caterer wrote about themselves, once there is any. */
export function OurStory({ onReadMore }) {
  const [opening] = useBusiness().aboutText.split("\n");
  const hasQuestions = useCatalog("questions").data?.length > 0;
  if (!opening && !hasQuestions) return null;
  return (
    <Section title="About us">
      <Card>
        {opening !== "" && <Text numberOfLines={6}>{opening}</Text>}
        <Button
          kind="outline"
          label={hasQuestions ? "Questions and answers" : "Read more"}
          onPress={onReadMore}
        />
      </Card>
    </Section>
  );
}
