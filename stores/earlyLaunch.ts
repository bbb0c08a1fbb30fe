// The database opens on its own thread while the router and the first screen's code are evaluated.
import { launch } from "@/stores/shell";

void launch();
