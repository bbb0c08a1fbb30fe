import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/components/ui/theme";

/** The buttons that answer a card's question, the main one last. They wrap when they do not fit. */
export const CardActions = ({ children }: { children: ReactNode }) => (
  <View style={styles.actions}>{children}</View>
);

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.sm },
});
