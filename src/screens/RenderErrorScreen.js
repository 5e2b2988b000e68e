import { Button } from "../components/Button.js";
import { ButtonRow } from "../components/ButtonRow.js";
import { EmptyState } from "../components/EmptyState.js";
import { Group } from "../components/Group.js";
import { ShareIcon, TriangleAlertIcon } from "../components/icons.js";
import { ListRow } from "../components/ListRow.js";
import { Screen } from "../components/Screen.js";
import { ScrollContent } from "../components/ScrollContent.js";
import { useApp } from "../contexts/AppContext.js";
import { describeError } from "../lib/describe-error.js";
import { FeedbackHost } from "./FeedbackHost.js";

/** Replaces the screens after a rendering error. The stores live above it, so no work is lost. */
export function RenderErrorScreen({ error, retry }) {
  const { sessionStore, feedbackStore } = useApp();
  const { projectsStore } = sessionStore.getState();
  const { workspace, localProjects = new Map() } =
    projectsStore?.getState() ?? {};
  const isPackageDamaged = error.code === "damaged";

  async function closeMap() {
    await (
      isPackageDamaged
        ? projectsStore.markDamaged
        : projectsStore.closeWorkspace
    )(workspace.project.id);
    retry();
  }

  const actions = (
    <ButtonRow>
      {workspace && <Button label="Back to Projects" onPress={closeMap} />}
      <Button label="Try again" variant="primary" onPress={retry} />
    </ButtonRow>
  );

  return (
    <FeedbackHost>
      <Screen actions={actions}>
        <ScrollContent>
          <EmptyState
            icon={TriangleAlertIcon}
            title="This screen could not be shown"
            message={
              isPackageDamaged
                ? describeError(error)
                : "Your work is safe on this device. If this keeps happening, send your unsynced work to your GIS office."
            }
          />
          {localProjects.size > 0 && (
            <Group title="Your work">
              {[...localProjects.values()].map((project) => (
                <ListRow
                  key={project.id}
                  icon={ShareIcon}
                  title="Export unsynced work"
                  caption={project.name}
                  onPress={() =>
                    feedbackStore.runAction("Could not export", () =>
                      projectsStore.exportUnsyncedWork(project.id),
                    )
                  }
                />
              ))}
            </Group>
          )}
        </ScrollContent>
      </Screen>
    </FeedbackHost>
  );
}
