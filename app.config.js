const { version } = require("./package.json");

const PRIMARY_COLOR = "#0B5351";
const APPLICATION_ID = "com.fieldpeg.app";
const MOTION_PERMISSION_TEXT =
  "Fieldpeg uses the motion sensors to turn the map and the direction arrow as you turn.";

const cloudUrl = process.env.FIELDPEG_CLOUD_URL;
if (cloudUrl && !cloudUrl.startsWith("https://")) {
  throw new Error(
    `FIELDPEG_CLOUD_URL must start with https://, got ${cloudUrl}`,
  );
}

const certificatePath = process.env.FIELDPEG_CA_FILE;

module.exports = {
  name: "Fieldpeg",
  slug: "fieldpeg",
  scheme: "fieldpeg",
  version,
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: require.resolve("./assets/icon.png"),
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // A restored backup would clone the device id and unsent mutations onto a second phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve("./assets/adaptive-icon.png"),
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: require.resolve("./assets/adaptive-icon.png"),
        imageWidth: 240,
        backgroundColor: PRIMARY_COLOR,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Fieldpeg shows your position on the map, guides you to features and records where you capture them.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION_TEXT,
      },
    ],
    ["expo-sensors", { motionPermission: MOTION_PERMISSION_TEXT }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Fieldpeg takes photos for your notes and features.",
        photosPermission:
          "Fieldpeg attaches the photos that you choose to notes and features.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    require.resolve("./plugins/with-async-storage-size.js"),
    [
      require.resolve("./plugins/with-certificate-authority.js"),
      { certificatePath },
    ],
  ],
  extra: { cloudUrl },
};
