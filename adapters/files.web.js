import { getDocumentAsync } from "expo-document-picker";
import { fileName } from "./fileName.js";

async function pick(accepted) {
  const { canceled, assets } = await getDocumentAsync({ type: accepted, base64: false });
  if (canceled) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    formPart: file,
  };
}

const downloadUrls = [];

export const files = {
  shareLabel: "Download",
  pick,
  pickPhoto: () => pick(["image/jpeg", "image/png", "image/webp"]),

  async share({ title, extension, type, content }) {
    const href = URL.createObjectURL(new Blob([content], { type }));
    downloadUrls.push(href);
    Object.assign(document.createElement("a"), {
      href,
      download: fileName(title, extension),
    }).click();
  },

  clearCopies: () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
