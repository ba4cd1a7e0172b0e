import { useNavigation } from "@react-navigation/native";
import { Column } from "../../../Components/Layout.js";
import { ListRow } from "../../../Components/ListRow.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { describeTaxTable } from "./describeTaxTable.js";

export function TaxTableLinks() {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const { data: table } = useRemote(adminApi.taxRatesQuery());
  return (
    <Column gap="sm">
      <ListRow
        icon="percent-outline"
        tone="crust"
        title="Your tax table"
        detail={table ? describeTaxTable(table) : "Search and correct its rates"}
        onPress={() => navigation.navigate("TaxRates")}
      />
      <ListRow
        icon="table-arrow-up"
        tone="crust"
        title="Import a tax table"
        detail="From a CSV file"
        onPress={() => navigation.navigate("TaxImport")}
      />
    </Column>
  );
}
