import { createRequiredContext } from "@/services/required-context";
import type { Feedback } from "./feedback";

export const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>("FeedbackContext");
