import { useEffect, useState } from "react";
import { Dimensions, Keyboard } from "react-native";

/** Returns the window's height above the open keyboard in dp, or Infinity while it is closed. */
export function useHeightAboveKeyboard() {
  const [heightDp, setHeightDp] = useState(Infinity);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setHeightDp(Dimensions.get("window").height - endCoordinates.height),
      ),
      Keyboard.addListener("keyboardDidHide", () => setHeightDp(Infinity)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return heightDp;
}
