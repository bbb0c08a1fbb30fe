export { JoinScreen as default } from "@/components/sharing/JoinScreen";
