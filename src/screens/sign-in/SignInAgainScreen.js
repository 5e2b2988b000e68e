import { useState } from "react";
import { Text } from "react-native";

import { Banner } from "../../components/Banner.js";
import { FieldFrame } from "../../components/FieldFrame.js";
import { PasswordField } from "../../components/PasswordField.js";
import { Screen } from "../../components/Screen.js";
import { ScrollContent } from "../../components/ScrollContent.js";
import { typography } from "../../components/theme.js";
import { useServerConfig } from "../../contexts/AppContext.js";
import { useGoBack } from "../hooks/use-go-back.js";
import { SignInActions } from "./SignInActions.js";
import { useSignIn } from "./use-sign-in.js";

/** Renews an expired sign-in for the same server and user. */
export function SignInAgainScreen() {
  const { mode, baseUrl, username } = useServerConfig();
  const { signIn, ...signInState } = useSignIn();
  const [password, setPassword] = useState("");
  const [error, setError] = useState(null);
  const goBack = useGoBack();

  async function submitForm() {
    setError(password === "" ? "Enter your password." : null);
    if (
      password !== "" &&
      (await signIn({ mode, baseUrl, username, password }))
    )
      goBack();
  }

  return (
    <Screen
      title="Sign in again"
      onBack={goBack}
      actions={<SignInActions {...signInState} onPress={submitForm} />}
    >
      <ScrollContent>
        <Banner
          tone="info"
          message="Your maps and your work stay on this device."
        />
        <FieldFrame label="Username" hint={baseUrl}>
          <Text style={typography.body}>{username}</Text>
        </FieldFrame>
        <PasswordField
          value={password}
          error={error}
          onChangeText={setPassword}
          onSubmit={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
