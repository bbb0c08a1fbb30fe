// In a browser, gestures need no root, so their library loads only with the photo viewer.
export { View as GestureRoot } from "react-native";
