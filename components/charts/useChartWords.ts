import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { createChartWords } from "@/services/insights/chartWords";

export const useChartWords = () => createChartWords(useTranslation("insights").t, useFormat());
