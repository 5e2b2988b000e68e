export { NotebookScreen as default } from "../../../screens/notebook/NotebookScreen.js";
