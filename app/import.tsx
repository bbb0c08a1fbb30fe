import { lazy, Suspense } from "react";

// The decoders and the parser load only when someone imports.
const ImportScreen = lazy(async () => ({
  default: (await import("@/components/csv/ImportScreen")).ImportScreen,
}));

export default function ImportRoute() {
  return (
    <Suspense>
      <ImportScreen />
    </Suspense>
  );
}
