/* oxlint-disable import/no-unassigned-import -- These modules register mocks and themes on import. */
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@/styles/configure-unistyles";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
