export { DetailsScreen as default } from "@/details/details-screen";
