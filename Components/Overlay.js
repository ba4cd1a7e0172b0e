import { NavigationRouteContext } from "@react-navigation/native";
import { use, useId, useLayoutEffect } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { create } from "zustand";

// Every open overlay by its id, in the order that they opened.
const useLayers = create(() => new Map());

function changeLayers(change) {
  const layers = new Map(useLayers.getState());
  change(layers);
  useLayers.setState(layers, true);
}

const over = (screen, layers) => [...layers.values()].filter((layer) => layer.screen === screen);

function SharedModal({ screen }) {
  const layers = over(screen, useLayers());
  const top = layers.at(-1);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={top.onClose}
    >
      {layers.map((layer) => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== top}
          onAccessibilityEscape={layer.onClose}
          style={StyleSheet.absoluteFill}
        >
          {layer.children}
        </View>
      ))}
    </Modal>
  );
}

/**
 * Covers the screen. A screen's overlays all share the Modal of the first that opened: iOS can't
 * show two side by side, and closing one that has another over it leaves the app deaf to touch.
 */
export function Overlay({ onClose, children }) {
  const id = useId();
  const screen = use(NavigationRouteContext)?.key;
  const isFirst = useLayers((layers) => over(screen, layers)[0]?.id === id);

  useLayoutEffect(() => {
    changeLayers((layers) => layers.set(id, { id, screen, onClose, children }));
  }, [id, screen, onClose, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => changeLayers((layers) => layers.delete(id));
  }, [id]);

  return isFirst && <SharedModal screen={screen} />;
}
