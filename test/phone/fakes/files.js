// JavaFile.kt, SharingModule.kt and the two pickers, around expo-file-system's own in-memory mock.
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { installModule, nativeError, phone } from "./phone.js";

const JAVA_URI = /^file:\/\/([\w\-!.~'()*,;:$&+=/@]|%[\da-f]{2})*$/i;
const MAX_NAME_BYTES = 255;

const { create } = File.prototype;
File.prototype.create = function (options) {
  if (Platform.OS === "android" && !JAVA_URI.test(this.uri)) {
    throw nativeError("ERR_UNEXPECTED", "java.lang.IllegalArgumentException: Illegal character");
  }
  if (Buffer.byteLength(this.name) > MAX_NAME_BYTES) {
    throw nativeError("ERR_UNABLE_TO_CREATE", "File name too long");
  }
  create.call(this, options);
};

installModule("ExpoSharing", {
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    if (!file.exists) throw nativeError("ERR_FILE_PERMISSION", "No access to the provided file");
    phone.shared.push({ uri, name: file.name, mimeType, text: await file.text() });
  },
});

function pickInto(folder, nameField) {
  if (!phone.chosenFile) return { canceled: true, assets: null };
  const { name, mimeType, content } = phone.chosenFile;
  const copy = new File(Paths.cache, folder, `copy${Paths.extname(name)}`);
  copy.create({ intermediates: true, overwrite: true });
  copy.write(content);
  return { canceled: false, assets: [{ uri: copy.uri, [nameField]: name, mimeType }] };
}

installModule("ExpoDocumentPicker", {
  getDocumentAsync: async () => pickInto("DocumentPicker", "name"),
});
installModule("ExponentImagePicker", {
  async launchImageLibraryAsync({ preferredAssetRepresentationMode: mode }) {
    if (phone.chosenFile?.mimeType === "image/heic" && mode === "compatible") {
      Object.assign(phone.chosenFile, { name: "photo.jpg", mimeType: "image/jpeg" });
    }
    return pickInto("ImagePicker", "fileName");
  },
});

export const cachedFiles = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : cachedFiles(entry)));

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));
