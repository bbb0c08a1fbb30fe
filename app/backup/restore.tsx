export { RestoreScreen as default } from "@/components/backup/RestoreScreen";
