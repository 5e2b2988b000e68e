export { FeatureListScreen as default } from "../../../screens/feature-list/FeatureListScreen.js";
