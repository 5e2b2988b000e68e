import {
  MapPinIcon,
  PentagonIcon,
  SplineIcon,
  TableIcon,
  TypeIcon,
} from "./icons.js";

/** The icon of each layer geometry type. */
export const GEOMETRY_ICONS = {
  point: MapPinIcon,
  line: SplineIcon,
  polygon: PentagonIcon,
  none: TableIcon,
};

/** The icon of each kind of note. */
export const NOTE_ICONS = {
  text: TypeIcon,
  point: MapPinIcon,
  line: SplineIcon,
  area: PentagonIcon,
};
