import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function selectPickerOption(app, pickerLabel: string, optionLabel: string) {
  if (Platform.OS === "ios") await app.press(new RegExp(`^${pickerLabel}, `));
  const pickers = screen.UNSAFE_getAllByType(Picker);
  const picker = pickers.find(({ props }) => props.accessibilityLabel === pickerLabel);
  const options = picker.props.children.map(({ props }) => props);
  const index = options.findIndex(({ label }) => label === optionLabel);
  fireEvent(picker, "valueChange", options[index].value, index);
  await app.settle();
}
