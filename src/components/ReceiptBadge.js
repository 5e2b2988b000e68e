import { Badge } from "./Badge.js";
import {
  CheckCheckIcon,
  CloudCheckIcon,
  GitMergeIcon,
  SmartphoneIcon,
} from "./icons.js";

const RECEIPT_BADGES = {
  device: { label: "on this device", tone: "warning", icon: SmartphoneIcon },
  server: { label: "on the server", tone: "info", icon: CloudCheckIcon },
  office: {
    label: "imported by the office",
    tone: "success",
    icon: CheckCheckIcon,
  },
};

/** Shows how far the user's edit of a feature or note has come. Nothing if they have not edited it. */
export function ReceiptBadge({ record }) {
  if (record.hasConflict)
    return (
      <Badge
        label="conflict: resolve it in Sync"
        tone="danger"
        icon={GitMergeIcon}
      />
    );
  return record.receipt ? <Badge {...RECEIPT_BADGES[record.receipt]} /> : null;
}
