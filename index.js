import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import App from "./app/App";
import { deviceAdapters } from "./services/device";

SplashScreen.preventAutoHideAsync();

registerRootComponent(() => <App adapters={deviceAdapters} onReady={SplashScreen.hide} />);
