import { useNavigation, useRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Centered } from "../../../Components/Centered.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { useServices } from "../../../context/AppContext.js";
import { useStyles } from "../../../context/ThemeContext.js";
import { useBackStep } from "../../../hooks/useBackStep.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { usePagedSearch } from "../../../hooks/usePagedSearch.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { InquiryPane } from "../Inquiry/InquiryScreen.js";
import { StageChips } from "./InboxFilters.js";
import { InboxList } from "./InboxList.js";

export const NO_FILTER = { stage: "", task: "", q: "", sort: "newest" };

const LIST_WIDTH = 410;

export function Inbox({ filter, onFilter }) {
  const styles = useStyles(stylesFor);
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const { params } = useRoute();
  const isWide = useIsWide();
  const inbox = usePagedSearch((page) => adminApi.inboxQuery({ ...filter, ...page }), filter.q);
  const change = (changes) => onFilter({ ...filter, ...changes });

  const openId = isWide ? params?.inquiry : undefined;
  const opened = useRemote({ ...adminApi.inquiryQuery(openId), enabled: Boolean(openId) });
  const open = (id) =>
    isWide
      ? navigation.setParams({ section: "inbox", inquiry: id })
      : navigation.navigate("Inquiry", { id });
  useBackStep(Boolean(openId), open);

  return (
    <View style={styles.page}>
      <Centered width="page" style={styles.chips}>
        <StageChips filter={filter} page={inbox.data} onChange={change} />
      </Centered>
      <View style={styles.split}>
        <View style={isWide ? styles.beside : styles.fill}>
          <InboxList
            inbox={inbox}
            filter={filter}
            onChange={change}
            openDealId={opened.data?.deal.id}
            onOpen={open}
          />
        </View>
        {isWide && (
          <View style={styles.pane}>
            {openId ? (
              <InquiryPane key={openId} source={opened} besideWidth={LIST_WIDTH} onOpen={open} />
            ) : (
              <EmptyState icon="inbox-outline" title="Choose an inquiry" hint="It opens here." />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const stylesFor = ({ color, radius, space, width }) =>
  StyleSheet.create({
    page: { flex: 1, width: "100%", maxWidth: width.page, alignSelf: "center" },
    chips: { paddingVertical: space.sm },
    split: { flex: 1, flexDirection: "row" },
    fill: { flex: 1 },
    beside: { width: LIST_WIDTH },
    pane: {
      flex: 1,
      justifyContent: "center",
      marginRight: space.md,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: color.rule,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
    },
  });
