export { NavigateScreen as default } from "../../../screens/navigate/NavigateScreen.js";
