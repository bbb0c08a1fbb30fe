import type { FieldType } from "@/constants/model";

export const FIELD_ICONS: Record<FieldType, string> = {
  number: "pound",
  text: "text-short",
  select: "radiobox-marked",
  multiselect: "checkbox-multiple-marked-outline",
  boolean: "toggle-switch-outline",
  duration: "timer-outline",
  datetime: "calendar-clock-outline",
  rating: "star-outline",
};
