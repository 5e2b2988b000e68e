import { useRouter } from "expo-router";

import { RefreshCwIcon, ShareIcon, TrashIcon } from "../../components/icons.js";
import { useApp } from "../../contexts/AppContext.js";
import { useProjectsStore } from "../../contexts/ProjectsContext.js";
import { formatCount } from "../../lib/formatting.js";

/** Returns the actions of one project's card, with their confirmations. */
export function useProjectActions(project) {
  const router = useRouter();
  const { askUser, confirmAction, runAction } = useApp().feedbackStore;
  const projectsStore = useProjectsStore();
  const isInstalled = project.localPath !== null;

  function openProject(route = "/map") {
    return runAction("Could not open the map", async () => {
      await projectsStore.openProject(project.id);
      router.navigate(route);
    });
  }

  async function downloadUnlessBlocked() {
    // A damaged copy cannot be opened to sync, so its replacement is never blocked.
    const isUpdate = isInstalled && !project.isDamaged;
    const unsyncedCount = isUpdate
      ? await projectsStore.countUnsyncedItems(project.id)
      : 0;
    if (unsyncedCount === 0) {
      await projectsStore.downloadProject(project.remote);
      return;
    }
    const route = await askUser({
      title: "Sync first",
      message: `This map has ${formatCount(unsyncedCount, "unsynced change")}. Save any open edit and sync first, then update.`,
      choices: [{ value: "/sync", label: "Go to Sync", variant: "primary" }],
    });
    if (route) await openProject(route);
  }

  async function confirmRemoval() {
    const unsyncedCount = await projectsStore.countUnsyncedItems(project.id);
    const isConfirmed = await confirmAction(
      unsyncedCount > 0
        ? {
            title: `This map has ${formatCount(unsyncedCount, "unsynced change")}`,
            message:
              "Sync first to keep your work. Removing the map now discards it for good.",
            confirmLabel: "Discard and remove",
          }
        : {
            title: `Remove ${project.name} from this device?`,
            message: "You can download it again later.",
            confirmLabel: "Remove",
          },
    );
    if (isConfirmed) await projectsStore.removeProject(project.id);
  }

  async function showMenu() {
    const exportWork = () =>
      runAction("Could not export", () =>
        projectsStore.exportUnsyncedWork(project.id),
      );
    const removeCopy = () =>
      runAction("Could not remove the map", confirmRemoval);
    const workChoices = [
      { value: () => openProject("/sync"), label: "Sync", icon: RefreshCwIcon },
      { value: exportWork, label: "Export unsynced work", icon: ShareIcon },
    ];
    const action = await askUser({
      title: project.name,
      choices: [
        ...(isInstalled ? workChoices : []),
        {
          value: removeCopy,
          label: "Remove local copy",
          icon: TrashIcon,
          variant: "danger",
        },
      ],
    });
    await action?.();
  }

  return {
    // An interrupted first download can hold gigabytes, so it must be removable too.
    hasMenu:
      project.state !== "downloading" &&
      (isInstalled || projectsStore.hasPackageFile(project.id)),
    openProject,
    showMenu,
    downloadProject: () =>
      runAction("Could not download", downloadUnlessBlocked),
    cancelDownload: () => projectsStore.cancelDownload(project.id),
  };
}
