import { createTestDevice } from "../../../test-support/jest/create-test-device.js";
import { describeLocationState } from "../../lib/navigation/describe-location.js";
import { createHeadingStore } from "../../stores/create-heading-store.js";
import { createLocationStore } from "../../stores/create-location-store.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startGps() {
  const { services, conditions } = createTestDevice();
  const store = createLocationStore(services);
  const releaseSensor = store.retainSensor();
  await store.requestAccess();
  return { store, conditions, releaseSensor, location: services.location };
}

test("a fix goes stale when the signal is lost", async () => {
  const { store, conditions } = await startGps();
  conditions.setState({ position: null });
  await jest.advanceTimersByTimeAsync(13_000);
  expect(describeLocationState(store.getState())).toMatch(/GPS signal lost/);
});

test("a subscription that stops reporting is renewed once", async () => {
  const { conditions, location } = await startGps();
  const watchFixes = jest.spyOn(location, "watchFixes");
  conditions.setState({ position: null });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(watchFixes).toHaveBeenCalledTimes(1);
});

test("location services that are turned off during use are noticed", async () => {
  const { store, conditions } = await startGps();
  conditions.setState({ locationAccess: "servicesOff" });
  await jest.advanceTimersByTimeAsync(13_000);
  expect(store.getState().access).toBe("servicesOff");
});

test("a cached first fix is not current", async () => {
  const { services } = createTestDevice();
  services.location.watchFixes = async (onFix) =>
    onFix({
      position: [8, 48],
      accuracyMeters: 4,
      timestampMs: Date.now() - 60_000,
    });
  const store = createLocationStore(services);
  store.retainSensor();
  await store.requestAccess();
  expect(store.getState()).toMatchObject({
    fix: { position: [8, 48] },
    isStale: true,
  });
});

test("the GPS stops when no screen needs it", async () => {
  const { releaseSensor } = await startGps();
  releaseSensor();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("the GPS stops in the background", async () => {
  const { conditions } = await startGps();
  conditions.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("the GPS starts again in the foreground", async () => {
  const { store, conditions } = await startGps();
  conditions.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(60_000);

  conditions.setState({ isForeground: true, position: [9, 49] });
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getCurrentFix().position).toEqual([9, 49]);
});

test("the compass stops in the background", () => {
  const { services, conditions } = createTestDevice();
  createHeadingStore({ services, getPosition: () => [8, 48] }).retainSensor();
  expect(jest.getTimerCount()).toBe(1);

  conditions.setState({ isForeground: false });

  expect(jest.getTimerCount()).toBe(0);
});
