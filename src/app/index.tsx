import { Redirect } from "expo-router";
import { ScanScreen } from "@/scan/scan-screen";
import { useSetting } from "@/settings/settings-context";

export default function ScanRoute() {
  return useSetting("onboardingDone") ? <ScanScreen /> : <Redirect href="/onboarding" />;
}
