import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";

/** Native views that a screen reader stops on without being marked `accessible`. */
const ELEMENT_ROLES = { Text: "text", TextInput: "textbox", RNCAndroidDropdownPicker: "combobox" };

function getText(children) {
  return [children]
    .flat(Infinity)
    .map((child) => (child?.props ? getText(child.props.children) : child || ""))
    .join("");
}

function getLabel(props) {
  return props["aria-label"] ?? props.accessibilityLabel ?? getText(props.children);
}

function getStates(props) {
  const { checked, selected, disabled, expanded, busy } = props.accessibilityState ?? {};
  return [
    props["aria-valuetext"] ?? props.accessibilityValue?.text,
    checked !== undefined && (checked ? "checked" : "unchecked"),
    expanded !== undefined && (expanded ? "expanded" : "collapsed"),
    selected && "selected",
    disabled && "disabled",
    busy && "busy",
  ].filter(Boolean);
}

function describeElement({ type, props }) {
  const role = props.role ?? props.accessibilityRole ?? ELEMENT_ROLES[type] ?? "text";
  const states = getStates(props);
  return `${role}: ${getLabel(props)}${states.length > 0 ? ` (${states.join(", ")})` : ""}`;
}

function listElements(node) {
  if (typeof node === "string") return [];
  if (typeof node.type === "string") {
    if (isHiddenFromAccessibility(node)) return [];
    if (node.props.accessible ?? node.type in ELEMENT_ROLES) return [describeElement(node)];
  }
  return node.children.flatMap(listElements);
}

/** Returns the open dialog, which blocks the screen behind it, or else the whole screen. */
export function getActiveRoot() {
  const [dialog] = screen.UNSAFE_root.findAll((node) => node.type === "Modal");
  return dialog ?? screen.UNSAFE_root;
}

/** Returns each stop of a swipe through the screen, or its open dialog, as `role: label (states)`. */
export function getReadingOrder() {
  return listElements(getActiveRoot());
}

/** Returns the label of the element that the app last moved screen reader focus to. */
export function getFocusedLabel(app) {
  const element = app.log.focusedElements.at(-1);
  return element ? getLabel(element.props) : null;
}

/** Performs an action of the screen reader's own, such as `delete` or `increment`, on `element`. */
export async function performAccessibilityAction(app, element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await app.settle();
}
