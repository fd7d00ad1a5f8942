export { AllergenAlertsScreen as default } from "@/settings-screens/allergen-alerts-screen";
