export { ReplacedScreen as default } from "@/components/replaced/ReplacedScreen";
