import { IconButton } from "../../../Components/Button.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Footer, Screen, ScrollingBody } from "../../../Components/Screen.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { InquiryActions } from "./InquiryActions.js";
import { InquiryDetail } from "./InquiryDetail.js";

/** An inquiry beside the inbox, on a wide screen. */
export function InquiryPane({ id, onOpen }) {
  const { adminApi } = useServices();
  const source = useRemote(adminApi.inquiryQuery(id));
  const close = <IconButton label="Close the inquiry" icon="close" onPress={onOpen} />;
  return (
    <>
      <ScrollingBody>
        {source.data ? (
          <InquiryDetail inquiry={source.data} action={close} onOpen={onOpen} />
        ) : (
          <Awaiting source={source} />
        )}
      </ScrollingBody>
      {source.data && (
        <Footer>
          <InquiryActions inquiry={source.data} />
        </Footer>
      )}
    </>
  );
}

export function InquiryScreen({ route, navigation }) {
  const { adminApi } = useServices();
  const source = useRemote(adminApi.inquiryQuery(route.params.id));
  return (
    <Screen
      key={route.params.id}
      title="Inquiry"
      footer={source.data && <InquiryActions inquiry={source.data} />}
    >
      {source.data ? (
        <InquiryDetail inquiry={source.data} onOpen={(id) => navigation.setParams({ id })} />
      ) : (
        <Awaiting source={source} />
      )}
    </Screen>
  );
}
