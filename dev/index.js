import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import App from "../app/App";
import { standInAdapters } from "./standIns";

registerRootComponent(() => <App adapters={standInAdapters} />);
