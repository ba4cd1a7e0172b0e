import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import {
  UIImagePickerPreferredAssetRepresentationMode,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { device } from "./device.js";
import { fileName } from "./fileName.js";

const SHARED = "Shared";
// Where the two pickers leave their copies.
const PICKED = ["DocumentPicker", "ImagePicker"];

function pickedFile({ canceled, assets }) {
  if (canceled) return null;
  const [{ uri, name, mimeType }] = assets;
  const file = new File(uri);
  const formPart = { uri, name: name ?? file.name, type: mimeType ?? "application/octet-stream" };
  return { name: formPart.name, size: file.size, readBytes: () => file.bytes(), formPart };
}

function writeCopy(name, content) {
  const file = new File(Paths.cache, SHARED, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export const files = {
  shareLabel: "Share",

  // Calendar and CSV files arrive under many MIME types, so none is ruled out.
  pick: async () => pickedFile(await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true })),

  pickPhoto: async () =>
    pickedFile(
      await launchImageLibraryAsync({
        mediaTypes: ["images"],
        quality: 0.9,
        // An iPhone's own format, HEIC, is one the server can't read.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),

  async share({ title, extension, type, content }) {
    await shareAsync(writeCopy(fileName(title, extension), content).uri, { mimeType: type });
  },

  /** A PDF as a file, which is how iOS's web view wants it. */
  copyForViewing(bytes) {
    const file = writeCopy(`${device.newId()}.pdf`, bytes);
    return { uri: file.uri, remove: () => void (file.exists && file.delete()) };
  },

  clearCopies() {
    for (const name of [SHARED, ...PICKED]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
