import { router } from "expo-router";
import { useEffect } from "react";
import { useAppContext } from "@/hooks/useAppContext";
import { interruptedEditor } from "@/services/logging/edits";

/** Reopens an editor that the system closed with the app, with all that was typed in it. */
export function useResumeEditor(): void {
  const { db } = useAppContext();
  useEffect(() => {
    void db.read(interruptedEditor.get).then((editor) => {
      if (editor) router.navigate(`/tracker/${editor.trackerId}/entry?resume=1`);
    });
  }, [db]);
}
