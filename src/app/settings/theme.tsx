export { ThemeScreen as default } from "@/settings-screens/theme-screen";
