import { getLocales } from "expo-localization";
import { paperOf } from "@/services/report/paper";

export const devicePaper = () => paperOf(getLocales()[0].regionCode);
