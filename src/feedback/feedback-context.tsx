import { createContext, use } from "react";
import type { Feedback } from "./feedback";

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error("useFeedback requires a FeedbackContext provider.");
  return feedback;
}
