export { RecoveryScreen as default } from "@/components/account/RecoveryScreen";
