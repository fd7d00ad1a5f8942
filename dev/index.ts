import { Platform } from "react-native";

// `require` keeps each platform's modules from being evaluated on the other: the camera's native
// module cannot load in a browser, and the preview needs the DOM.
if (Platform.OS === "web") {
  require("./preview/start-preview").startPreview();
} else {
  require("./start-on-phone").startOnPhone();
}
