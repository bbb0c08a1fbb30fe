import { Redirect } from "expo-router";
import { useEffect, useState } from "react";
import { KindEditor } from "@/components/builder/KindEditor";
import { useKindEditing } from "@/stores/kindEditing";

export function KindScreen() {
  const [editing] = useState(() => useKindEditing.getState().editing);
  useEffect(() => useKindEditing.setState({ editing: null }), []);
  // Opened by a reload or a link, with no Builder beneath it.
  return editing ? <KindEditor {...editing} /> : <Redirect href="/" />;
}
