import { useEffect } from "react";
import { resumeEditor } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { takeInterruptedEditor } from "@/services/logging/drafts";

/** Reopens an editor that the system closed with the app, with all that was typed in it. */
export function useResumeEditor(): void {
  const ctx = useAppContext();
  useEffect(() => {
    takeInterruptedEditor(ctx).then(
      (editor) => editor && resumeEditor(editor.trackerId, editor),
      // It stays stored, for the next launch.
      () => {},
    );
  }, [ctx]);
}
