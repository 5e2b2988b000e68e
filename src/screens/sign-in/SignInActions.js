import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";

/** The Sign in button, under the last failure so that the keyboard hides neither. */
export function SignInActions({ failure, isBusy, onPress }) {
  return (
    <>
      {failure && <Banner tone="danger" {...failure} />}
      <Button
        label="Sign in"
        variant="primary"
        isBusy={isBusy}
        onPress={onPress}
      />
    </>
  );
}
