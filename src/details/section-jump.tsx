import List from "lucide-react-native/icons/list";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Control } from "@/components/ui/control";
import { Dialog } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { RowLayout } from "@/components/ui/row-layout";
import { useMoveFocus } from "@/components/ui/use-move-focus";
import { useIsLargeText } from "@/styles/use-large-text";
import type { DisplayedSection } from "./displayed-sections";
import { getSectionIcon } from "./section-icons";

interface SectionJumpProps {
  sections: readonly DisplayedSection[];
  onJump(sectionIndex: number): void;
}

/** The Sections button and the jump list that it opens. */
export function SectionJump({ sections, onJump }: SectionJumpProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const buttonRef = useRef<View>(null);
  const moveFocus = useMoveFocus();

  function closeList() {
    setIsOpen(false);
    moveFocus(buttonRef);
  }

  function selectSection(sectionIndex: number) {
    setIsOpen(false);
    onJump(sectionIndex);
  }

  return (
    <>
      <Button
        ref={buttonRef}
        variant={isLargeText ? "outline" : "plain"}
        icon={List}
        label={t("details.sections")}
        onPress={() => setIsOpen(true)}
      />
      <Dialog isVisible={isOpen} title={t("details.jumpTo")} onRequestClose={closeList}>
        <Card>
          {sections.map(({ id, key, title }, index) => (
            <Control
              key={id}
              accessibilityLabel={title.text}
              accessibilityLanguage={title.language}
              onPress={() => selectSection(index)}
            >
              <RowLayout
                label={title.text}
                leading={!isLargeText && <Icon icon={getSectionIcon(key)} tone="accent" />}
              />
            </Control>
          ))}
        </Card>
        <Button label={t("common.close")} onPress={closeList} />
      </Dialog>
    </>
  );
}
