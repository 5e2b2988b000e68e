import SlidersIcon from "lucide-react-native/icons/sliders-horizontal";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../src/components/Button.js";
import { ButtonRow } from "../../src/components/ButtonRow.js";
import { FieldFrame } from "../../src/components/FieldFrame.js";
import { Header } from "../../src/components/Header.js";
import { IconButton } from "../../src/components/IconButton.js";
import { XIcon } from "../../src/components/icons.js";
import { ScrollContent } from "../../src/components/ScrollContent.js";
import { SegmentedControl } from "../../src/components/SegmentedControl.js";
import { colors, shadow } from "../../src/components/theme.js";
import { formatPosition } from "../../src/lib/formatting.js";
import { normalizeDegrees } from "../../src/lib/navigation/great-circle.js";
import { TEST_LOGINS } from "../test-logins.js";

/** About 20 m at the sample project, as `[longitude, latitude]`. */
const STEPS = {
  North: [0, 0.00018],
  South: [0, -0.00018],
  West: [-0.00027, 0],
  East: [0.00027, 0],
};

const SWITCHES = [
  ["isOnline", "Network", { Online: true, Offline: false }],
  ["accuracyMeters", "GPS accuracy", { "4 m": 4, "25 m": 25, "80 m": 80 }],
  [
    "locationAccess",
    "Location",
    {
      Allowed: "granted",
      Approximate: "approximate",
      Denied: "denied",
      Off: "servicesOff",
    },
  ],
  ["isCompassDisturbed", "Compass", { Steady: false, Disturbed: true }],
  ["isCameraAllowed", "Camera", { Allowed: true, Denied: false }],
];

/** A collapsed panel that controls the preview's fake device. */
export function DevicePanel({ conditions }) {
  const state = useStore(conditions);
  const { position, trueHeadingDegrees } = state;
  const { username, password } = TEST_LOGINS.worker;
  const togglePanel = () =>
    conditions.setState({ isPanelOpen: !state.isPanelOpen });
  const turnDevice = (degrees) =>
    conditions.setState({
      trueHeadingDegrees: normalizeDegrees(trueHeadingDegrees + degrees),
    });

  function moveDevice(step) {
    const start = position ?? conditions.getInitialState().position;
    conditions.setState({
      position: start.map((degrees, axis) => degrees + step[axis]),
    });
  }

  if (!state.isPanelOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Simulated device"
        testID="device-panel-tab"
        onPress={togglePanel}
        style={styles.tab}
      >
        <SlidersIcon color={colors.surface} size={12} />
      </Pressable>
    );
  }
  return (
    <View style={styles.panel}>
      <Header
        title="Simulated device"
        subtitle={`Test login: ${username} / ${password}`}
      >
        <IconButton
          icon={XIcon}
          label="Close the simulated device"
          onPress={togglePanel}
        />
      </Header>
      <ScrollContent>
        <FieldFrame
          label="GPS position"
          hint={position ? formatPosition(position) : "No signal"}
        >
          <ButtonRow>
            {Object.entries(STEPS).map(([label, step]) => (
              <Button
                key={label}
                label={label}
                onPress={() => moveDevice(step)}
              />
            ))}
            <Button
              label="Lose signal"
              onPress={() => conditions.setState({ position: null })}
            />
          </ButtonRow>
        </FieldFrame>
        <FieldFrame label="Heading" hint={`${trueHeadingDegrees}°`}>
          <ButtonRow>
            <Button label="Turn left" onPress={() => turnDevice(-45)} />
            <Button label="Turn right" onPress={() => turnDevice(45)} />
          </ButtonRow>
        </FieldFrame>
        {SWITCHES.map(([name, label, valuesByLabel]) => (
          <FieldFrame key={name} label={label}>
            <SegmentedControl
              label={label}
              value={state[name]}
              options={Object.entries(valuesByLabel).map(
                ([optionLabel, value]) => ({ label: optionLabel, value }),
              )}
              onChange={(value) => conditions.setState({ [name]: value })}
            />
          </FieldFrame>
        ))}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    left: 0,
    top: "42%",
    paddingHorizontal: 1,
    paddingVertical: 16,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.scrim,
  },
  panel: {
    ...shadow,
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: 300,
    backgroundColor: colors.surface,
  },
});
