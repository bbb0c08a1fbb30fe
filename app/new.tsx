export { TemplatePicker as default } from "@/components/templates/TemplatePicker";
