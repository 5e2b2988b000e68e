import {
  getSearchWords,
  matchesSearchText,
} from "@fieldpeg/common/map/search-text.js";
import { useDeferredValue, useMemo, useState } from "react";

import { EmptyState } from "../components/EmptyState.js";
import { IconButton } from "../components/IconButton.js";
import { MapPinIcon, NavigationIcon, SearchIcon } from "../components/icons.js";
import { ListRow } from "../components/ListRow.js";
import { RowList } from "../components/RowList.js";
import { Screen } from "../components/Screen.js";
import { SearchBox } from "../components/SearchBox.js";
import { colors } from "../components/theme.js";
import { useNotes, useRecords } from "../contexts/WorkspaceContext.js";
import { formatPosition } from "../lib/formatting.js";
import { createFeatureItem, createNoteItem } from "../lib/identify-items.js";
import { parseCoordinates } from "../lib/navigation/parse-coordinates.js";
import { useGoBack } from "./hooks/use-go-back.js";
import { useMapNavigation } from "./hooks/use-map-navigation.js";
import { ItemRow } from "./records/ItemRow.js";
import { useItemTitle } from "./records/use-item-title.js";

const PAGE_SIZE = 20;

/** Offline search over features, notes and typed coordinates. */
export function SearchScreen() {
  const records = useRecords();
  const notes = useNotes();
  const goBack = useGoBack();
  const [search, setSearch] = useState({ text: "", limit: PAGE_SIZE });
  const { text, limit } = useDeferredValue(search);
  const position = parseCoordinates(text);

  const items = useMemo(() => {
    if (getSearchWords(text).length === 0) return [];
    return [
      ...notes
        .filter((note) => matchesSearchText(note.text, text))
        .map(createNoteItem),
      ...records.mapSource
        .searchFeatures({ text, limit })
        .map(createFeatureItem),
    ];
  }, [records, notes, text, limit]);

  const emptyState =
    text.trim() === "" ? (
      <EmptyState
        icon={SearchIcon}
        message="Type a name, a number or a word from a note, or a latitude and longitude."
      />
    ) : (
      <EmptyState
        icon={SearchIcon}
        title="Nothing found"
        message="Check the spelling, or type only the start of a word."
      />
    );

  return (
    <Screen title="Search" onBack={goBack}>
      <SearchBox
        label="Search the map"
        autoFocus
        value={search.text}
        onChangeText={(value) => setSearch({ text: value, limit: PAGE_SIZE })}
      />
      <RowList
        data={items}
        keyExtractor={(item) => `${item.layerId}/${item.id}`}
        renderItem={({ item }) => <ResultRow item={item} />}
        onEndReached={() =>
          items.length >= limit &&
          setSearch({ text: search.text, limit: limit * 2 })
        }
        ListHeaderComponent={position && <PositionRow position={position} />}
        ListEmptyComponent={position ? null : emptyState}
      />
    </Screen>
  );
}

function ResultRow({ item }) {
  const { showOnMap } = useMapNavigation();
  const label = useItemTitle(item);
  const { geometry } = item.record;
  return (
    <ItemRow
      item={item}
      trailing={
        geometry && (
          <NavigateButton geometry={geometry} label={label} item={item} />
        )
      }
      onPress={() => showOnMap({ item, geometry })}
    />
  );
}

function PositionRow({ position }) {
  const { showOnMap } = useMapNavigation();
  const label = formatPosition(position);
  const geometry = { type: "Point", coordinates: position };
  return (
    <ListRow
      icon={MapPinIcon}
      title={label}
      caption="Latitude, longitude"
      trailing={<NavigateButton geometry={geometry} label={label} />}
      onPress={() =>
        showOnMap({ item: { type: "position", position }, geometry })
      }
    />
  );
}

function NavigateButton({ geometry, label, item }) {
  const { startNavigation } = useMapNavigation();
  return (
    <IconButton
      icon={NavigationIcon}
      label={`Navigate to ${label}`}
      color={colors.primary}
      onPress={() => startNavigation({ geometry, label, item })}
    />
  );
}
