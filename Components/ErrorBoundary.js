import { reloadAppAsync } from "expo";
import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../context/AppContext.js";
import { useStyles } from "../context/ThemeContext.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";

const CRASHED = {
  icon: "alert-circle-outline",
  title: "Something went wrong",
  hint: "Your saved plans are safe. Reload to carry on.",
};
// A browser fetches some screens on first use, and a new release replaces their files.
const OUTDATED = {
  icon: "update",
  title: "This part didn't load",
  hint: "Fornovia may have been updated, or you may be offline. Your saved plans are safe.",
};

const isMissingCode = (error) => error.name === "AsyncRequireError";

function Apology({ error }) {
  return (
    <View role="alert" style={useStyles(stylesFor).page}>
      <EmptyState {...(isMissingCode(error) ? OUTDATED : CRASHED)}>
        <Button label="Reload" onPress={() => reloadAppAsync()} />
      </EmptyState>
    </View>
  );
}

class Catcher extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    if (!isMissingCode(error)) this.props.onCrash(error);
  }

  render() {
    return this.state.error ? <Apology error={this.state.error} /> : this.props.children;
  }
}

export function ErrorBoundary({ children }) {
  return <Catcher onCrash={useServices().crashReports.report}>{children}</Catcher>;
}

const stylesFor = ({ color, space }) =>
  StyleSheet.create({
    page: {
      flex: 1,
      justifyContent: "center",
      padding: space.md,
      backgroundColor: color.background,
    },
  });
