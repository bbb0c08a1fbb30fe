export { KindScreen as default } from "@/components/builder/KindScreen";
