export { ZoomableImage as FullImage } from "@/components/photos/ZoomableImage";
