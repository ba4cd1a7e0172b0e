import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Platform } from "react-native";

const { name, read } = Platform.select({
  ios: { name: "RNCWebView", read: ({ newSource }) => new File(newSource.uri).base64() },
  android: {
    name: "ViewManagerAdapter_ExpoDomWebViewModule",
    read: ({ injectedJavaScriptObject: json }) => JSON.parse(json).initialProps.props.base64,
  },
});

export const WHOLE_PDF = /^%PDF.*%%EOF\s*$/s;

/** The native web view that is showing a PDF, and the file's content. */
export async function shownPdf() {
  const view = await waitFor(() => screen.UNSAFE_getByType(name));
  return { view, content: Buffer.from(await read(view.props), "base64").toString() };
}
