import { useRouter } from "expo-router";

import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { NOTE_ICONS } from "../../components/geometry-icons.js";
import { IconButton } from "../../components/IconButton.js";
import {
  NotebookPenIcon,
  PlusIcon,
  ShareIcon,
} from "../../components/icons.js";
import { RowList } from "../../components/RowList.js";
import { Screen } from "../../components/Screen.js";
import { useApp } from "../../contexts/AppContext.js";
import { useNotes, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { NOTE_KINDS } from "../../lib/notes/note-kinds.js";
import { writeNotesZip } from "../../lib/notes/write-notes-zip.js";
import { shareExport } from "../../lib/storage/share-export.js";
import { useGoBack } from "../hooks/use-go-back.js";
import { NoteRow } from "./NoteRow.js";

/** Notebook. */
export function NotebookScreen() {
  const router = useRouter();
  const { services, feedbackStore } = useApp();
  const { account, paths, mediaFiles, draftStore, viewStore } = useWorkspace();
  const notes = useNotes();
  const goBack = useGoBack();

  async function createNote() {
    const choices = Object.entries(NOTE_KINDS).map(([value, { label }]) => ({
      value,
      label,
      icon: NOTE_ICONS[value],
    }));
    const kind = await feedbackStore.askUser({ title: "New note", choices });
    if (!kind) return;
    viewStore.closePanel();
    draftStore.startDraft({ type: "note", kind, step: "geometry" });
    router.dismissTo("/map");
  }

  function exportNotes() {
    return shareExport({
      services,
      paths,
      baseName: "fieldpeg-notes",
      title: "Export notes",
      writeZip: (writeChunk) =>
        writeNotesZip({
          notes,
          username: account.username,
          readMediaBytes: mediaFiles.readBytes,
          writeChunk,
        }),
    });
  }

  return (
    <Screen
      title="Notebook"
      onBack={goBack}
      headerButtons={
        notes.length > 0 && (
          <IconButton
            icon={ShareIcon}
            label="Export notes"
            onPress={() =>
              feedbackStore.runAction("Could not export", exportNotes)
            }
          />
        )
      }
      actions={
        <Button
          label="New note"
          icon={PlusIcon}
          variant="primary"
          onPress={createNote}
        />
      }
    >
      <RowList
        data={notes}
        renderItem={({ item }) => <NoteRow note={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPenIcon}
            title="No notes yet"
            message="Mark anything the office should know: a remark, a point, a line or an area, with photos."
          />
        }
      />
    </Screen>
  );
}
