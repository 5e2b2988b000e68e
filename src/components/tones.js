import {
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
} from "./icons.js";
import { colors } from "./theme.js";

/** The colours and default icon of each kind of state. */
export const TONES = {
  neutral: {
    color: colors.secondaryText,
    backgroundColor: colors.disabled,
    icon: InfoIcon,
  },
  info: {
    color: colors.primary,
    backgroundColor: colors.primaryTint,
    icon: InfoIcon,
  },
  success: {
    color: colors.success,
    backgroundColor: colors.successTint,
    icon: CircleCheckIcon,
  },
  warning: {
    color: colors.warning,
    backgroundColor: colors.warningTint,
    icon: TriangleAlertIcon,
  },
  danger: {
    color: colors.danger,
    backgroundColor: colors.dangerTint,
    icon: CircleAlertIcon,
  },
};
