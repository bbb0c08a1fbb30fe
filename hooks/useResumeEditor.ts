import { useEffect } from "react";
import { resumeEditor } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { findInterruptedEditor } from "@/services/logging/edits";

/** Reopens an editor that the system closed with the app, with all that was typed in it. */
export function useResumeEditor(): void {
  const { db } = useAppContext();
  useEffect(() => {
    void db.read(findInterruptedEditor).then((editor) => {
      if (editor) resumeEditor(editor.trackerId, editor);
    });
  }, [db]);
}
