export { DeviceLinkScreen as default } from "@/components/account/DeviceLinkScreen";
