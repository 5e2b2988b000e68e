import { useRef, useState } from "react";
import { Image, StyleSheet, Text, View } from "react-native";

import { FieldFrame } from "../../components/FieldFrame.js";
import { PasswordField } from "../../components/PasswordField.js";
import { Screen } from "../../components/Screen.js";
import { ScrollContent } from "../../components/ScrollContent.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { TextBox } from "../../components/TextBox.js";
import { colors, typography } from "../../components/theme.js";
import { useApp, useServerConfig } from "../../contexts/AppContext.js";
import { parseServerUrl } from "../../lib/parse-server-url.js";
import { SignInActions } from "./SignInActions.js";
import { useSignIn } from "./use-sign-in.js";

const PLAIN_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "next",
  submitBehavior: "submit",
};

/** Server & Sign-in. */
export function SignInScreen() {
  const { cloudUrl } = useApp().services;
  const lastConfig = useServerConfig();
  const wasSelfHosted = lastConfig?.mode === "selfHosted";
  const { signIn, ...signInState } = useSignIn();
  const [mode, setMode] = useState(
    cloudUrl && !wasSelfHosted ? "cloud" : "selfHosted",
  );
  const [address, setAddress] = useState(
    wasSelfHosted ? lastConfig.baseUrl : "",
  );
  const [username, setUsername] = useState("");
  const [password, setPassword] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const usernameInput = useRef(null);
  const passwordInput = useRef(null);

  const server =
    mode === "cloud"
      ? { ok: true, baseUrl: cloudUrl }
      : parseServerUrl(address);
  const errors = {
    address: server.message,
    username: username.trim() === "" && "Enter your username.",
    password: password === "" && "Enter your password.",
  };
  const visibleErrors = wasSubmitted ? errors : {};

  function submitForm() {
    setWasSubmitted(true);
    if (Object.values(errors).some(Boolean)) return;
    signIn({
      mode,
      baseUrl: server.baseUrl,
      username: username.trim(),
      password,
    });
  }

  return (
    <Screen actions={<SignInActions {...signInState} onPress={submitForm} />}>
      <ScrollContent style={styles.content}>
        <View style={styles.brand}>
          <Image
            source={require("../../../assets/icon.png")}
            resizeMethod="resize"
            style={styles.icon}
          />
          <Text role="heading" style={styles.name}>
            Fieldpeg
          </Text>
          <Text style={styles.tagline}>
            Your office’s maps, with or without a signal.
          </Text>
        </View>
        <FieldFrame
          label="Server"
          hint={!cloudUrl && "This build of Fieldpeg has no hosted cloud."}
        >
          <SegmentedControl
            label="Server"
            value={mode}
            onChange={setMode}
            options={[
              { value: "cloud", label: "Hosted cloud", isDisabled: !cloudUrl },
              { value: "selfHosted", label: "Self-hosted" },
            ]}
          />
        </FieldFrame>
        {mode === "selfHosted" && (
          <FieldFrame label="Server address" error={visibleErrors.address}>
            <TextBox
              {...PLAIN_INPUT_PROPS}
              label="Server address"
              placeholder="https://maps.example.org"
              inputMode="url"
              value={address}
              hasError={Boolean(visibleErrors.address)}
              onChangeText={setAddress}
              onSubmitEditing={() => usernameInput.current.focus()}
            />
          </FieldFrame>
        )}
        <FieldFrame label="Username" error={visibleErrors.username}>
          <TextBox
            {...PLAIN_INPUT_PROPS}
            ref={usernameInput}
            label="Username"
            autoComplete="username"
            testID="username"
            value={username}
            hasError={Boolean(visibleErrors.username)}
            onChangeText={setUsername}
            onSubmitEditing={() => passwordInput.current.focus()}
          />
        </FieldFrame>
        <PasswordField
          ref={passwordInput}
          value={password}
          error={visibleErrors.password}
          onChangeText={setPassword}
          onSubmit={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  brand: { alignItems: "center", gap: 4, paddingBottom: 8 },
  icon: { width: 80, height: 80, borderRadius: 20, marginBottom: 4 },
  name: { ...typography.title, fontSize: 28, color: colors.primary },
  tagline: { ...typography.caption, textAlign: "center" },
});
