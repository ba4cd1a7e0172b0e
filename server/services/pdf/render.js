// Each PDF as a heavy job. The server imports only this, and a job only its own module.
import path from "node:path";
import { heavyJob } from "../heavyJobs/heavyJob.js";

const jobIn = (file, name) => heavyJob(import.meta.resolve(file), name);

export const renderPrepSheet = jobIn("./crewSheets.js", "drawPrepSheet");
export const renderKitchenSheet = jobIn("./crewSheets.js", "drawKitchenSheet");

// Two jobs, so that the image library's memory doesn't add to that of the fonts.
const shrinkPictures = jobIn("./proposal/pictures.js", "shrinkPictures");
const writeProposal = jobIn("./proposal/proposalPdf.js", "writeProposal");

/** Draws what `proposalContent` gives, and names its file. The bytes stay in `folder`, out of the server's memory. */
export async function renderProposal(proposal, folder) {
  const { business, menu, isLongMenu } = proposal;
  const wanted = [
    { file: business.logoFile, side: 640, isLogo: true },
    { file: business.photoFile, side: 1920 },
    ...menu.map(({ photoFile }) => ({ file: photoFile, side: isLongMenu ? 300 : 600 })),
  ].filter(({ file }) => file);
  const pictures = wanted.length > 0 ? await shrinkPictures(wanted, folder) : new Map();
  const file = path.join(folder, "proposal.pdf");
  await writeProposal(proposal, pictures, file);
  return file;
}
