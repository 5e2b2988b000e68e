export { TableRowScreen as default } from "../../../screens/feature-list/TableRowScreen.js";
