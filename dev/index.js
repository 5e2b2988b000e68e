import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createDeviceServices } from "../src/adapters/create-device-services.js";
import { App } from "../src/App.js";
import { getServerUrl } from "./get-server-url.js";
import { BrowserPreview } from "./preview/BrowserPreview.js";

const services = { ...createDeviceServices(), cloudUrl: getServerUrl() };
const Root = Platform.OS === "web" ? BrowserPreview : App;

registerRootComponent(() => <Root services={services} />);
