import { loadTracker } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { i18n } from "@/locales/index";
import { describeEntry } from "@/services/logging/describe";
import { createTracker } from "@/services/trackers/trackers";
import { createFormat } from "@/utils/format";

export const wording = {
  t: i18n.getFixedT("en", "logging"),
  format: createFormat({ locale: "en-US", t: i18n.getFixedT("en", "common") }),
};

/** An entry's values as its row shows them, with plain spaces. */
export const detailsOf = (tracker, values) =>
  describeEntry(wording, tracker, values).details.join(" · ").replace(/\s/g, " ");

/** A field whose id is its label. */
export const field = (label, type, rest) => ({
  ...FIELD_DEFAULTS,
  id: label,
  label,
  type,
  ...rest,
});

export async function customTracker(ctx, fields) {
  const looks = { name: "Custom", icon: "star", color: "#336699", dayStartHour: 0 };
  return loadTracker(ctx, await createTracker(ctx, { ...looks, templateKey: "none", fields }));
}
