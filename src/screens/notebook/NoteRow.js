import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Badge } from "../../components/Badge.js";
import { ClockIcon, TrashIcon } from "../../components/icons.js";
import { ReceiptBadge } from "../../components/ReceiptBadge.js";
import { colors } from "../../components/theme.js";
import {
  formatCount,
  formatTimestamp,
  joinCaption,
} from "../../lib/formatting.js";
import { createNoteItem } from "../../lib/identify-items.js";
import { useMapNavigation } from "../hooks/use-map-navigation.js";
import { ItemRow } from "../records/ItemRow.js";
import { useDeleteNote } from "../records/use-delete-note.js";

const SYNC_STATE_BADGES = {
  pending: { tone: "warning", icon: ClockIcon },
  synced: { tone: "success" },
  error: { tone: "danger" },
};

/** A row of the Notebook. Swiping it to the left asks to delete the note. */
export function NoteRow({ note }) {
  const swipeable = useRef(null);
  const { showOnMap } = useMapNavigation();
  const deleteNote = useDeleteNote();
  const item = createNoteItem(note);
  const photoCount = note.photoIds.length;

  function handleSwipe() {
    swipeable.current.close();
    deleteNote(note);
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDeleteCue}
      onSwipeableWillOpen={handleSwipe}
    >
      <ItemRow
        item={item}
        caption={joinCaption(
          formatTimestamp(note.createdAt),
          photoCount > 0 && formatCount(photoCount, "photo"),
          note.author,
        )}
        onPress={() => showOnMap({ item, geometry: note.geometry })}
      >
        <View style={styles.badges}>
          <Badge
            label={note.syncState}
            {...SYNC_STATE_BADGES[note.syncState]}
          />
          <ReceiptBadge record={note} />
        </View>
      </ItemRow>
    </Swipeable>
  );
}

function renderDeleteCue() {
  return (
    <View style={styles.deleteCue}>
      <TrashIcon color={colors.surface} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, paddingTop: 2 },
  deleteCue: {
    width: 96,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
});
