import "./global.css";
import "./libraries";
import { registerRootComponent } from "expo";
import App from "./App";

registerRootComponent(App);
