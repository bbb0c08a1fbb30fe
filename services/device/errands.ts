export { withSystemScreen as onErrand } from "@/services/device/systemScreen";
