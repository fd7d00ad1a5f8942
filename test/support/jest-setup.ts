import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@/styles/configure-unistyles";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
