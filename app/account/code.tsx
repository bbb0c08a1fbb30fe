export { LinkCodeScreen as default } from "@/components/account/LinkCodeScreen";
