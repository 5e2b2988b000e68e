import { openAsBlob } from "node:fs";
import { createApiClient } from "@fieldpeg/common/api/create-api-client.js";
import { readCredentials } from "./credentials-file.js";

// After the last byte, the server may still have gigabytes to copy to its storage.
const PACKAGE_TIMEOUT_MS = 10 * 60_000;

/**
 * Returns the API client of the signed-in user, with the office's calls added.
 *
 * @param {Record<string, string | undefined>} environment
 */
export function connectToServer(environment) {
  const { serverUrl, token } = readCredentials(environment);
  const apiClient = createApiClient({
    baseUrl: serverUrl,
    getToken: () => token,
  });

  function callRoute(method, url, options) {
    return apiClient.requestJson({
      method,
      url,
      isExpected: () => true,
      ...options,
    });
  }

  function getAssignmentPath({ projectId, username }) {
    return `/projects/${projectId}/assignments/${encodeURIComponent(username)}`;
  }

  async function uploadPackage({
    projectId,
    packagePath,
    metadata,
    onUploadedBytes,
  }) {
    const form = new FormData();
    form.append("metadata", JSON.stringify(metadata));
    form.append("file", await openAsBlob(packagePath));
    return callRoute("POST", `/projects/${projectId}/packages`, {
      data: form,
      isFileTransfer: true,
      timeoutMs: PACKAGE_TIMEOUT_MS,
      onUploadedBytes,
    });
  }

  return {
    ...apiClient,
    uploadPackage,
    getSession: () =>
      callRoute("GET", "/auth/session", {
        isExpected: (body) => typeof body.serverId === "string",
      }),
    createProject: (data) => callRoute("POST", "/projects", { data }),
    acknowledgeImport: ({ projectId, ...data }) =>
      callRoute("POST", `/projects/${projectId}/imports`, { data }),
    getStatus: (projectId) => callRoute("GET", `/projects/${projectId}/status`),
    listUsers: () => callRoute("GET", "/users"),
    addUser: (data) => callRoute("POST", "/users", { data }),
    updateUser: ({ username, ...data }) =>
      callRoute("PATCH", `/users/${encodeURIComponent(username)}`, { data }),
    assignProject: (options) =>
      callRoute("PUT", getAssignmentPath(options), { data: {} }),
    unassignProject: (options) =>
      callRoute("DELETE", getAssignmentPath(options)),
  };
}
