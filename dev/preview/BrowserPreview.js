import { useEffect, useState } from "react";

import { App } from "../../src/App.js";
import { DevicePanel } from "./DevicePanel.js";
import { openBrowserDevice } from "./open-browser-device.js";

/** The app in a browser: fakes replace those of `services` that need a phone. */
export function BrowserPreview({ services }) {
  const [device, setDevice] = useState(null);
  useEffect(() => {
    openBrowserDevice().then((opened) =>
      setDevice({ ...opened, services: { ...services, ...opened.services } }),
    );
  }, [services]);

  if (!device) return null;
  return (
    <>
      <App services={device.services} />
      <DevicePanel conditions={device.conditions} />
    </>
  );
}
