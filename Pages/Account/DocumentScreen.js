import { Button } from "../../Components/Button.js";
import { AwaitingScreen } from "../../Components/Remote.js";
import { Frame } from "../../Components/Screen.js";
import { PdfView } from "../../Components/pdf/PdfView.js";
import { useServices } from "../../context/AppContext.js";
import { useFiles } from "../../hooks/useFiles.js";
import { useRemoteOnce } from "../../hooks/useRemote.js";

export function DocumentScreen({ route }) {
  const { accountApi } = useServices();
  const { shareLabel, sharePdf } = useFiles();
  const { id } = route.params;
  const document = useRemoteOnce(accountApi.documentQuery(id));
  if (!document.data) return <AwaitingScreen title="Document" source={document} />;

  const { title, bytes } = document.data;
  return (
    <Frame
      title={title}
      action={<Button kind="quiet" label={shareLabel} onPress={() => sharePdf(title, bytes)} />}
    >
      <PdfView bytes={bytes} />
    </Frame>
  );
}
