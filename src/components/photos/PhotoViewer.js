import { useState } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import {
  ChevronLeftIcon,
  ChevronRightIcon,
  TrashIcon,
  ZoomInIcon,
  ZoomOutIcon,
} from "../icons.js";
import { Screen } from "../Screen.js";
import { colors } from "../theme.js";
import { Toolbar } from "../Toolbar.js";
import { ToolButton } from "../ToolButton.js";
import { ZoomablePhoto } from "./ZoomablePhoto.js";

/** Shows one of `photos` at a time, full screen. Every gesture has a button. */
export function PhotoViewer({ photos, initialId, onRemove, onClose }) {
  const [index, setIndex] = useState(() =>
    photos.findIndex((photo) => photo.id === initialId),
  );
  const [zoom, setZoom] = useState(1);
  const photo = photos[index];
  const isZoomed = zoom > 1;

  function showNeighbor(step) {
    if (!photos[index + step]) return;
    setIndex(index + step);
    setZoom(1);
  }

  const actions = (
    <Toolbar>
      <ToolButton
        icon={ChevronLeftIcon}
        label="Previous"
        isDisabled={index === 0}
        onPress={() => showNeighbor(-1)}
      />
      <ToolButton
        icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
        label={isZoomed ? "Fit" : "Enlarge"}
        onPress={() => setZoom(isZoomed ? 1 : 3)}
      />
      {onRemove && (
        <ToolButton
          icon={TrashIcon}
          label="Remove"
          color={colors.danger}
          onPress={() => onRemove(photo.id)}
        />
      )}
      <ToolButton
        icon={ChevronRightIcon}
        label="Next"
        isDisabled={index >= photos.length - 1}
        onPress={() => showNeighbor(1)}
      />
    </Toolbar>
  );

  // A Modal is a separate native window, so it needs its own gesture and inset roots.
  return (
    <Modal
      aria-label="Photo viewer"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <Screen
            title={`Photo ${index + 1} of ${photos.length}`}
            onBack={onClose}
            actions={actions}
          >
            {photo && (
              <ZoomablePhoto
                key={photo.id}
                uri={photo.uri}
                zoom={zoom}
                onZoomChange={setZoom}
                onSwipe={showNeighbor}
              />
            )}
          </Screen>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
