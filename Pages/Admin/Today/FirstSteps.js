import { Grid, Section } from "../../../Components/Layout.js";
import { AdminLink } from "../Manage/AdminLink.js";

const DONE = { icon: "check-circle", tone: "basil", detail: "Done" };

/** What a new business still has to fill in. It goes away once all is done. */
export function FirstSteps({ done }) {
  const steps = Object.keys(done);
  const doneCount = steps.filter((step) => done[step]).length;
  if (doneCount === steps.length) return null;

  return (
    <Section
      title="Set up your business"
      hint={`${doneCount} of ${steps.length} done. Guests can ask as soon as you have a package.`}
    >
      <Grid least={400}>
        {steps.map((step) => (
          <AdminLink key={step} to={step} {...(done[step] && DONE)} />
        ))}
      </Grid>
    </Section>
  );
}
