export { ReplacedScreen as default } from "@/components/sync/ReplacedScreen";
