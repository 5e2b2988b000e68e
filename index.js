import { registerRootComponent } from "expo";

import { createDeviceServices } from "./src/adapters/create-device-services.js";
import { App } from "./src/App.js";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
