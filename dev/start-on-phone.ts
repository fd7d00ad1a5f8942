import { registerApp } from "@/bootstrap/register-app";
import { createDeviceServices } from "@/services/device/device-services";
import { createFakeContentClient } from "./fakes/fake-content-client";

/** Runs the app on the device's services, with sample products in place of a content host. */
export function startOnPhone(): void {
  const services = createDeviceServices();
  registerApp({ ...services, contentClient: createFakeContentClient({ clock: services.clock }) });
}
