export { SignInAgainScreen as default } from "../../screens/sign-in/SignInAgainScreen.js";
