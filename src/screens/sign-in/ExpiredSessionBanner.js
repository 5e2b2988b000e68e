import { useRouter } from "expo-router";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";

/** Says that the sign-in has expired, and leads to renewing it. */
export function ExpiredSessionBanner() {
  const router = useRouter();
  return (
    <Banner
      tone="warning"
      title="Your sign-in has expired"
      message="You can keep working. Sign in again to sync or download."
    >
      <Button
        label="Sign in again"
        variant="primary"
        onPress={() => router.navigate("/sign-in-again")}
      />
    </Banner>
  );
}
