import { Text } from "react-native";

import {
  NavigationIcon,
  PencilIcon,
  SplineIcon,
  TrashIcon,
} from "../../../components/icons.js";
import { PhotoGrid } from "../../../components/photos/PhotoGrid.js";
import { ReceiptBadge } from "../../../components/ReceiptBadge.js";
import { ScrollContent } from "../../../components/ScrollContent.js";
import { Sheet } from "../../../components/Sheet.js";
import { colors, typography } from "../../../components/theme.js";
import { Toolbar } from "../../../components/Toolbar.js";
import { ToolButton } from "../../../components/ToolButton.js";
import {
  useRecords,
  useWorkspace,
} from "../../../contexts/WorkspaceContext.js";
import { formatTimestamp, joinCaption } from "../../../lib/formatting.js";
import { getNoteTitle, NOTE_KINDS } from "../../../lib/notes/note-kinds.js";
import { useMapNavigation } from "../../hooks/use-map-navigation.js";
import { MissingRecord } from "../../records/MissingRecord.js";
import { useDeleteNote } from "../../records/use-delete-note.js";

/** A note's text and photos, as a sheet. */
export function NotePanel({ id, onClose }) {
  const { mediaFiles, draftStore } = useWorkspace();
  const note = useRecords().replica.getNote(id);
  const { startNavigation } = useMapNavigation();
  const deleteNote = useDeleteNote();
  if (!note) {
    return (
      <Sheet title="Note" onClose={onClose}>
        <MissingRecord />
      </Sheet>
    );
  }

  const startEditing = (step) =>
    draftStore.startDraft({ type: "note", kind: note.kind, base: note, step });
  const actions = (
    <Toolbar>
      <ToolButton
        icon={PencilIcon}
        label="Edit"
        accessibilityLabel="Edit note"
        onPress={() => startEditing("form")}
      />
      <ToolButton
        icon={SplineIcon}
        label="Geometry"
        accessibilityLabel="Edit geometry"
        onPress={() => startEditing("geometry")}
      />
      {note.geometry && (
        <ToolButton
          icon={NavigationIcon}
          label="Navigate"
          onPress={() =>
            startNavigation({
              geometry: note.geometry,
              label: getNoteTitle(note),
              item: { type: "note", id },
            })
          }
        />
      )}
      <ToolButton
        icon={TrashIcon}
        label="Delete"
        color={colors.danger}
        onPress={() => deleteNote(note)}
      />
    </Toolbar>
  );

  return (
    <Sheet
      title={`${NOTE_KINDS[note.kind].label} note`}
      subtitle={joinCaption(formatTimestamp(note.createdAt), note.author)}
      actions={actions}
      onClose={onClose}
    >
      <ScrollContent>
        <ReceiptBadge record={note} />
        {note.text !== "" && (
          <Text selectable style={typography.body}>
            {note.text}
          </Text>
        )}
        <PhotoGrid photos={mediaFiles.listPhotos(note.media)} />
      </ScrollContent>
    </Sheet>
  );
}
