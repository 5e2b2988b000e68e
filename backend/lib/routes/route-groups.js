import { addAdministrationRoutes } from "./add-administration-routes.js";
import { addDownloadRoutes } from "./add-download-routes.js";
import { addMediaRoutes } from "./add-media-routes.js";
import { addPublishingRoutes } from "./add-publishing-routes.js";
import { addServiceRoutes } from "./add-service-routes.js";
import { addSessionRoutes } from "./add-session-routes.js";
import { addStatusRoutes } from "./add-status-routes.js";
import { addSyncRoutes } from "./add-sync-routes.js";

/** The routes that the app calls. */
export const FIELD_ROUTES = [
  addServiceRoutes,
  addSessionRoutes,
  addDownloadRoutes,
  addMediaRoutes,
  addSyncRoutes,
];

/** The routes that only the office calls. */
export const OFFICE_ROUTES = [
  addPublishingRoutes,
  addStatusRoutes,
  addAdministrationRoutes,
];
