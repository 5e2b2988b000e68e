import { runInNewContext } from "node:vm";
import { scheduleOnRN } from "react-native-worklets";

/** Stands in for a shared value, which both runtimes reach by reference. */
export class FakeSharedValue {
  constructor(value) {
    this.get = () => value;
    this.set = (nextValue) => {
      value = nextValue;
    };
  }
}

const originalsByRemoteFunction = new WeakMap();

/** Copies a value as the UI runtime receives it. A worklet keeps only its code and its closure. */
export function copyToUiRuntime(value) {
  if (value === scheduleOnRN) {
    return (remoteFunction, ...parameters) =>
      originalsByRemoteFunction.get(remoteFunction)(...parameters);
  }
  if (typeof value === "function" && value.__initData) {
    return runInNewContext(`(${value.__initData.code})`).bind({
      __closure: copyToUiRuntime(value.__closure),
    });
  }
  if (typeof value === "function") {
    const remoteFunction = () => {
      throw new Error(
        `The non-worklet function ${value.name} was called on the UI thread`,
      );
    };
    originalsByRemoteFunction.set(remoteFunction, value);
    return remoteFunction;
  }
  if (Array.isArray(value)) return value.map(copyToUiRuntime);
  if (
    value === null ||
    typeof value !== "object" ||
    value instanceof FakeSharedValue
  )
    return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [
      key,
      copyToUiRuntime(member),
    ]),
  );
}
