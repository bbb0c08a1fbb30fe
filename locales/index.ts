// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { de } from "@/locales/de/index";
import { en } from "@/locales/en/index";
import { es } from "@/locales/es/index";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Getters, so that a language's strings are evaluated only if it is used.
  resources: {
    en,
    get es() {
      return es;
    },
    get de() {
      return de;
    },
  },
  lng: "en",
  fallbackLng: "en",
  ns: Object.keys(en),
  defaultNS: "common",
  initAsync: false,
  // React writes strings as text, so escaping would show users' own quotes as entities.
  interpolation: { escapeValue: false },
});
