import { useState } from "react";

import { FieldFrame } from "./FieldFrame.js";
import { IconButton } from "./IconButton.js";
import { EyeIcon, EyeOffIcon } from "./icons.js";
import { TextBox } from "./TextBox.js";

/** A labelled password input with a show-password control. */
export function PasswordField({ ref, value, error, onChangeText, onSubmit }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FieldFrame label="Password" error={error}>
      <TextBox
        ref={ref}
        label="Password"
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
      >
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={isVisible ? "Hide password" : "Show password"}
          onPress={() => setIsVisible(!isVisible)}
        />
      </TextBox>
    </FieldFrame>
  );
}
