import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { createWording, type Word } from "@/services/insights/wording";

export function useWording(): Word {
  const { t } = useTranslation("insights");
  return createWording(t, useFormat());
}
