import { TEST_LOGINS } from "../../dev/test-logins.js";

const GESTURE_STEP_COUNT = 10;

// A finger that lifts while moving starts a fling, during which Chromium ignores the next tap.
const FINGER_REST_MS = 200;

/** Creates the actions of a worker who uses the preview in `page` by touch. */
export async function createFieldWorker(page) {
  const session = await page.context().newCDPSession(page);

  function sendTouches(type, points) {
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  }

  const worker = {
    page,

    /** A dialog's button comes last in the page, so it wins over a covered one of the same name. */
    tapButton: (name, role = "button") =>
      page.getByRole(role, { name, exact: true }).last().tap(),

    enterText: (label, text) =>
      page.getByLabel(label, { exact: true }).fill(text),

    async tapPoint(point) {
      await Promise.all([
        sendTouches("touchStart", [point]),
        sendTouches("touchEnd", []),
      ]);
    },

    /** Moves one finger for each `[start, end]` pair. */
    async dragFingers(...strokes) {
      await sendTouches(
        "touchStart",
        strokes.map(([start]) => start),
      );
      for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
        const fraction = step / GESTURE_STEP_COUNT;
        await sendTouches(
          "touchMove",
          strokes.map(([start, end]) =>
            start.map((value, axis) => value + (end[axis] - value) * fraction),
          ),
        );
      }
      await page.waitForTimeout(FINGER_REST_MS);
      await sendTouches("touchEnd", []);
    },

    /** Opens the preview. Without `serverUrl`, it uses the stand-in that `npm run dev` started. */
    async openApp(serverUrl) {
      if (serverUrl)
        await page.addInitScript(
          (url) => localStorage.setItem("preview-server-url", url),
          serverUrl,
        );
      await page.goto("/");
    },

    async signIn({ username, password } = TEST_LOGINS.worker) {
      await worker.enterText("Username", username);
      await worker.enterText("Password", password);
      await worker.tapButton("Sign in");
    },

    async openMap(serverUrl, login) {
      await worker.openApp(serverUrl);
      await worker.signIn(login);
      await worker.tapButton("Download");
      await worker.tapButton("Open");
      await page.getByTestId("scale-text").waitFor();
    },

    async openFeature(name) {
      await worker.tapButton("Search");
      await worker.enterText("Search the map", name);
      await worker.tapButton(new RegExp(`^${name} `));
    },

    async editFeature(name, textsByLabel) {
      await worker.openFeature(name);
      await worker.tapButton("Edit information");
      for (const [label, text] of Object.entries(textsByLabel))
        await worker.enterText(label, text);
      await worker.tapButton("Save");
      await worker.tapButton("Close");
    },

    async syncFromMap() {
      await worker.tapButton(/^Sync, \d+ pending/);
      await worker.tapButton("Sync");
    },
  };
  return worker;
}
