import type { LucideIcon } from "lucide-react-native";
import { useEffect, useRef, type ReactNode } from "react";
import type { Text } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollPage } from "@/components/ui/page-layout";
import { useMoveFocus } from "@/components/ui/use-move-focus";

interface RecoveryPageProps {
  icon: LucideIcon;
  title: string;
  text: string;
  actions: ReactNode;
}

/** A full-screen problem. It needs no navigator, because the navigator may be what failed. */
export function RecoveryPage({ actions, ...message }: RecoveryPageProps) {
  const titleRef = useRef<Text>(null);
  const moveFocus = useMoveFocus();
  useEffect(() => moveFocus(titleRef), [moveFocus]);
  return (
    <ScrollPage footer={actions}>
      <EmptyState focusRef={titleRef} {...message} />
    </ScrollPage>
  );
}
