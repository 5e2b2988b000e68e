import { useRouter } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { BearingArrow } from "../../components/BearingArrow.js";
import { Button } from "../../components/Button.js";
import { ButtonRow } from "../../components/ButtonRow.js";
import { EmptyState } from "../../components/EmptyState.js";
import {
  CircleCheckIcon,
  LocateIcon,
  LocateOffIcon,
  MapIcon,
} from "../../components/icons.js";
import { Screen } from "../../components/Screen.js";
import { ScrollContent } from "../../components/ScrollContent.js";
import { colors, typography } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import {
  formatAccuracy,
  formatBearing,
  formatDistance,
} from "../../lib/formatting.js";
import { ACCESS_PROBLEMS } from "../../lib/navigation/describe-location.js";
import { normalizeDegrees } from "../../lib/navigation/great-circle.js";
import { useGoBack } from "../hooks/use-go-back.js";
import { useMapNavigation } from "../hooks/use-map-navigation.js";
import { useSensor } from "../hooks/use-sensor.js";
import { SensorHints } from "../map/SensorHints.js";
import { useGuidance } from "./use-guidance.js";

/** Navigate-to. */
export function NavigateScreen() {
  const router = useRouter();
  const { hasCompass, locationStore } = useApp();
  const { viewStore, headingStore } = useWorkspace();
  const { navTarget, guidance } = useGuidance();
  const { showOnMap } = useMapNavigation();
  const goBack = useGoBack();
  useSensor(locationStore);
  useSensor(headingStore, hasCompass);
  useEffect(() => {
    locationStore.requestAccess();
  }, [locationStore]);

  function stopNavigating() {
    goBack();
    viewStore.setNavTarget(null);
  }

  function showRoute() {
    const target = [navTarget.lon, navTarget.lat];
    viewStore.showPositions([
      target,
      locationStore.getCurrentFix()?.position ?? target,
    ]);
    router.dismissTo("/map");
  }

  function openTarget() {
    const { lon, lat, arrivalPanel } = navTarget;
    showOnMap({
      item: arrivalPanel,
      geometry: { type: "Point", coordinates: [lon, lat] },
    });
    viewStore.setNavTarget(null);
  }

  const mainAction =
    guidance?.hasArrived && navTarget.arrivalPanel
      ? { label: "Open", onPress: openTarget }
      : { label: "Show on map", icon: MapIcon, onPress: showRoute };
  const actions = (
    <ButtonRow>
      <Button label="Stop" onPress={stopNavigating} />
      {navTarget && <Button variant="primary" {...mainAction} />}
    </ButtonRow>
  );

  return (
    <Screen
      title={navTarget?.label ?? "No target"}
      subtitle="Navigate to"
      onBack={goBack}
      actions={actions}
    >
      <ScrollContent style={styles.content}>
        {guidance ? <Guidance {...guidance} /> : <MissingFix />}
      </ScrollContent>
    </Screen>
  );
}

function Guidance({
  distanceMeters,
  bearingDegrees,
  accuracyMeters,
  hasArrived,
}) {
  const { width, height } = useWindowDimensions();
  const sizeDp = Math.min(width * 0.66, height * 0.4, 300);
  return (
    <View style={[styles.guidance, width > height && styles.landscape]}>
      {hasArrived ? (
        <View style={styles.centered}>
          <CircleCheckIcon color={colors.success} size={sizeDp * 0.7} />
          <Text style={styles.arrival}>You have arrived</Text>
        </View>
      ) : (
        <LiveArrow bearingDegrees={bearingDegrees} sizeDp={sizeDp} />
      )}
      <View style={styles.centered}>
        <Text style={typography.distance}>
          {formatDistance(distanceMeters)}
        </Text>
        <Text style={typography.title}>
          Bearing {formatBearing(bearingDegrees)}
        </Text>
        <Text style={typography.caption}>
          GPS accuracy {formatAccuracy(accuracyMeters)}
        </Text>
        <View style={styles.hints}>
          <SensorHints />
        </View>
      </View>
    </View>
  );
}

function LiveArrow({ bearingDegrees, sizeDp }) {
  const headingDegrees = useStore(
    useWorkspace().headingStore,
    (state) => state.headingDegrees && Math.round(state.headingDegrees),
  );
  return (
    <View style={styles.centered}>
      <BearingArrow
        rotationDegrees={normalizeDegrees(
          bearingDegrees - (headingDegrees ?? 0),
        )}
        sizeDp={sizeDp}
      />
      {headingDegrees === null && (
        <Text style={typography.caption}>No compass: north is at the top.</Text>
      )}
    </View>
  );
}

function MissingFix() {
  const { services, locationStore } = useApp();
  const access = useStore(locationStore, (state) => state.access);
  const problem = ACCESS_PROBLEMS[access];
  return (
    <EmptyState
      icon={problem ? LocateOffIcon : LocateIcon}
      title="Waiting for GPS"
      message={
        problem?.message ?? "Move under open sky. This can take a minute."
      }
    >
      {problem && (
        <Button
          label="Open settings"
          onPress={() => services.system.openLocationSettings(access)}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  guidance: { alignItems: "center", justifyContent: "center", gap: 24 },
  landscape: { flexDirection: "row", gap: 40 },
  centered: { flexShrink: 1, alignItems: "center", gap: 8 },
  hints: { gap: 4 },
  arrival: { ...typography.title, color: colors.success },
});
