import assert from "node:assert/strict";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { rootCertificates } from "node:tls";

import { ROOT_DIRECTORY, runExpo } from "./lib/run-expo.js";

// `expo prebuild` writes into its project, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), "fieldpeg-prebuild-"));
const readProjectFile = (relativePath) =>
  readFileSync(path.join(projectDirectory, relativePath), "utf8");
const readAndroidFile = (relativePath) =>
  readProjectFile(`android/app/src/main/${relativePath}`);

before(async () => {
  for (const name of [
    "package.json",
    "app.config.js",
    "index.js",
    "assets",
    "plugins",
  ]) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  writeFileSync(
    path.join(projectDirectory, "authority.pem"),
    rootCertificates[0],
  );
  await runExpo(["prebuild", "--no-install"], {
    workingDirectory: projectDirectory,
    environment: { FIELDPEG_CA_FILE: "authority.pem" },
  });
});
after(() => rmSync(projectDirectory, { recursive: true }));

function listAndroidPermissions({ isRemoved }) {
  return [
    ...readAndroidFile("AndroidManifest.xml").matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g,
    ),
  ]
    .filter(
      ([element]) => element.includes('tools:node="remove"') === isRemoved,
    )
    .map(([, name]) => name)
    .sort();
}

test("Android asks for location, the network, sensor rates and, on old versions, storage", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "HIGH_SAMPLING_RATE_SENSORS",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android removes the permissions that libraries add without need", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
    "ACTIVITY_RECOGNITION",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "VIBRATE",
  ]);
});

test("Android raises the size of the AsyncStorage database", () => {
  assert.match(
    readProjectFile("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=2048$/m,
  );
});

test("Android trusts the authority in FIELDPEG_CA_FILE, and still refuses http", () => {
  assert.match(
    readAndroidFile("AndroidManifest.xml"),
    /android:networkSecurityConfig="@xml\/network_security_config"/,
  );
  assert.match(
    readAndroidFile("res/xml/network_security_config.xml"),
    /cleartextTrafficPermitted="false".*@raw\/organization_ca/s,
  );
  assert.match(
    readAndroidFile("res/raw/organization_ca.pem"),
    /BEGIN CERTIFICATE/,
  );
});

test("iOS explains exactly four permissions, in Fieldpeg's words", () => {
  const descriptions = [
    ...readProjectFile("ios/Fieldpeg/Info.plist").matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g,
    ),
  ];
  assert.deepEqual(
    Object.fromEntries(
      descriptions.map(([, name, firstWord]) => [name, firstWord]),
    ),
    {
      Camera: "Fieldpeg",
      LocationWhenInUse: "Fieldpeg",
      Motion: "Fieldpeg",
      PhotoLibrary: "Fieldpeg",
    },
  );
});

test("a cloud URL without https fails the build", async () => {
  await assert.rejects(
    runExpo(["config"], {
      environment: { FIELDPEG_CLOUD_URL: "http://127.0.0.1" },
    }),
    /must start with https/,
  );
});
