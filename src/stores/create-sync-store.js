import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { runSync } from "@fieldpeg/common/sync/run-sync.js";
import { createStore } from "zustand/vanilla";

/** Creates the store of a project's sync. `progress` is null unless a run is under way. */
export function createSyncStore({
  device: { services, settingsStore },
  workspace,
}) {
  const { account, project, replica, mediaFiles } = workspace;
  const store = createStore(() => ({
    progress: null,
    lastRun: replica.getLastSyncRun(),
  }));
  let activeRun = null;

  async function executeRun(signal) {
    store.setState({
      progress: { phase: "push", completedCount: 0, totalCount: 0 },
    });
    const lastRun = await services.system.keepScreenAwake(() =>
      runSync({
        replica,
        apiClient: account.apiClient,
        projectId: project.id,
        deviceId: settingsStore.getState().deviceId,
        mediaFiles,
        onProgress: (progress) => store.setState({ progress }),
        signal,
      }),
    );
    if (lastRun.error?.code === ERROR_CODES.unauthorized)
      account.expireSession();
    activeRun = null;
    store.setState({ progress: null, lastRun });
  }

  return {
    ...store,

    /** The run continues while the user goes on working on other screens. */
    startSync() {
      const controller = new AbortController();
      activeRun ??= { controller, completion: executeRun(controller.signal) };
      return activeRun.completion;
    },

    async cancelSync() {
      activeRun?.controller.abort();
      await activeRun?.completion;
    },
  };
}
