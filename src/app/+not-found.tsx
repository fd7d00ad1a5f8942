export { NotFoundScreen as default } from "@/recovery/not-found-screen";
