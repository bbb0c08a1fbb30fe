export { FieldScreen as default } from "@/components/builder/FieldScreen";
