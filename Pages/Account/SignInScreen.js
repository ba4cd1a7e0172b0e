import { useEffect } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "../../Components/Button.js";
import { StatusBarFor } from "../../Components/Header.js";
import { EmberGradient, OvenTruck } from "../../Components/Hero.js";
import { Column, Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";
import { ThemeProvider, useStyles } from "../../context/ThemeContext.js";
import { useSignInProgress } from "../../hooks/useSignInProgress.js";
import { CodeForm } from "./CodeForm.js";
import { EmailForm } from "./EmailForm.js";
import { LinkForm } from "./LinkForm.js";

function stepOf({ link, sentAt }) {
  if (link) return { title: "Finish signing in", Form: LinkForm };
  if (sentAt) return { title: "Check your mail", Form: CodeForm };
  return { title: "Sign in", Form: EmailForm };
}

export function SignInScreen({ navigation }) {
  const styles = useStyles(stylesFor);
  const { signIn } = useStores();
  const progress = useSignInProgress();
  const { title, Form } = stepOf(progress);
  useEffect(() => navigation.addListener("beforeRemove", signIn.dropLink), [navigation, signIn]);
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Home"));

  return (
    <EmberGradient role="main" style={styles.fill}>
      <StatusBarFor isOnTomato />
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Row style={styles.bar}>
            <IconButton label="Go back" icon="arrow-left" tone="onTomato" onPress={leave} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <OvenTruck width={150} />
            {/* The card is dark glass in either theme. */}
            <ThemeProvider scheme="dark">
              <Column style={styles.card}>
                <Text kind="title" level={1}>
                  {title}
                </Text>
                <Form key={progress.link} {...progress} />
              </Column>
            </ThemeProvider>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </EmberGradient>
  );
}

const stylesFor = ({ color, radius, space, width }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    bar: { padding: 6 },
    content: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: space.md,
      padding: space.md,
      paddingBottom: 56,
    },
    card: {
      width: "100%",
      maxWidth: width.dialog,
      padding: space.lg,
      borderRadius: radius.xl,
      borderWidth: 1,
      borderColor: color.glass,
      backgroundColor: color.scrim,
    },
  });
