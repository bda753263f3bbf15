import { FlatList } from "react-native";

import { ADD_BUTTON_CLEARANCE } from "./AddButton";
import { PAGE_CONTENT } from "./Page";

// A tab's list of records, which ends clear of the floating button.
export default function CardList({ data, ...props }) {
  return (
    <FlatList
      data={data}
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={[
        PAGE_CONTENT,
        data.length > 0 && { paddingBottom: ADD_BUTTON_CLEARANCE },
      ]}
      ListHeaderComponentStyle={{ gap: PAGE_CONTENT.gap }}
      {...props}
    />
  );
}
