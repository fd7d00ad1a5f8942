export { AboutScreen as default } from "@/settings-screens/about-screen";
