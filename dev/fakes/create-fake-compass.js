import { RADIANS_PER_DEGREE } from "@fieldpeg/common/map/mercator.js";

const READING_INTERVAL_MS = 60;

// The Earth's field at the sample project.
const HORIZONTAL_FIELD_MICROTESLA = 21;
const DOWNWARD_FIELD_MICROTESLA = 44;
const DECLINATION_DEGREES = 3.5;

/** Creates the magnetometer of a phone that lies face up. */
export function createFakeCompass(conditions) {
  function getReading() {
    const { trueHeadingDegrees, screenRotationDegrees, isCompassDisturbed } =
      conditions.getState();
    // The direction of the device's top edge, which is to the user's left in landscape.
    const azimuth =
      (trueHeadingDegrees - DECLINATION_DEGREES - screenRotationDegrees) *
      RADIANS_PER_DEGREE;
    const magneticField = [
      -HORIZONTAL_FIELD_MICROTESLA * Math.sin(azimuth),
      HORIZONTAL_FIELD_MICROTESLA * Math.cos(azimuth),
      -DOWNWARD_FIELD_MICROTESLA * (isCompassDisturbed ? 10 : 1),
    ];
    return { magneticField, upVector: [0, 0, 1], screenRotationDegrees };
  }

  return {
    isAvailable: async () => conditions.getState().hasCompass,
    watchReadings(onReading) {
      const timer = setInterval(
        () => onReading(getReading()),
        READING_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
