/// <reference types="expo/types" />
// Must precede every StyleSheet.create.
import "@/styles/configure-unistyles";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { Fragment, type ComponentType, type ReactNode } from "react";
import type { Services } from "@/services/services";
import { createAppModel } from "./app-model";
import { AppProviders } from "./app-providers";

/** Starts the app on `services`, inside `Frame` when the entry point has one. */
export function registerApp(
  services: Services,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const model = createAppModel(services);

  function App() {
    return (
      <Frame>
        <AppProviders model={model}>
          <ExpoRoot context={require.context("../app")} />
        </AppProviders>
      </Frame>
    );
  }

  registerRootComponent(App);
}
