import Globe from "lucide-react-native/icons/globe";
import { useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView, Text, View } from "react-native";
import { IconLine } from "@/components/ui/icon-line";
import { Screen } from "@/components/ui/screen";
import { useElementRefs } from "@/components/ui/use-element-refs";
import { useMoveFocus } from "@/components/ui/use-move-focus";
import { useHistory } from "@/history/history-context";
import type { ProductOrigin } from "@/history/pack-date-notices";
import { hasChanges } from "@/history/product-changes";
import type { ResolvedProduct } from "@/history/product-resolution";
import { useServices, useSystemState } from "@/services/services-context";
import { useSetting } from "@/settings/settings-context";
import { SPACING } from "@/styles/themes";
import { useIsLargeText } from "@/styles/use-large-text";
import { DetailsActions } from "./details-actions";
import { createDetailsContent } from "./details-content";
import { takeLines } from "./displayed-sections";
import { ProductOverview } from "./product-overview";
import { SectionJump } from "./section-jump";
import { SectionView } from "./section-view";
import { useReadAll } from "./use-read-all";

/**
 * More than a screenful. The rest follows in a background render, and is not virtualised, so that
 * screen readers can reach every heading.
 */
const INITIAL_LINE_COUNT = 30;

interface Jump {
  sectionIndex: number;
  isAnimated: boolean;
}

interface ProductDetailsProps {
  resolved: ResolvedProduct;
  origin: ProductOrigin;
}

export function ProductDetails({ resolved, origin }: ProductDetailsProps) {
  const { i18n } = useTranslation();
  const { clock } = useServices();
  const history = useHistory();
  const allergenAlerts = useSetting("allergenAlerts");
  const isReduceMotionEnabled = useSystemState((system) => system.isReduceMotionEnabled);
  const isLargeText = useIsLargeText();
  const [jump, setJump] = useState<Jump | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollContentRef = useRef<View>(null);
  const getHeadingRef = useElementRefs<number, Text>();
  const moveFocus = useMoveFocus();

  const content = useMemo(
    () => createDetailsContent(resolved, { i18n, allergenAlerts, origin, now: clock.getDate() }),
    [resolved, i18n, allergenAlerts, origin, clock],
  );
  const deferredLineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);
  // A jump cannot wait for the background render: its heading must exist.
  const lineCount = jump === null ? deferredLineCount : Infinity;
  const readAll = useReadAll(content, resolved.changes);

  useEffect(() => {
    if (hasChanges(resolved.changes)) void history.markChangesSeen(resolved.code.codeId);
  }, [history, resolved]);

  useEffect(() => {
    if (jump === null) return;
    const headingRef = getHeadingRef(jump.sectionIndex);
    moveFocus(headingRef);
    if (scrollContentRef.current === null) return;
    headingRef.current?.measureLayout(scrollContentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - SPACING.md, animated: jump.isAnimated });
    });
  }, [jump, getHeadingRef, moveFocus]);

  function jumpToSection(sectionIndex: number) {
    setJump({ sectionIndex, isAnimated: !isReduceMotionEnabled });
  }

  // In the large-text layout the top bar scrolls away, and an action there would precede the name.
  const sectionJump = content.sections.length > 1 && (
    <SectionJump sections={content.sections} onJump={jumpToSection} />
  );

  return (
    <Screen
      title={content.name.text}
      titleLanguage={content.name.language}
      topBarAction={!isLargeText && sectionJump}
      scrollRef={scrollRef}
      scrollContentRef={scrollContentRef}
    >
      <ProductOverview content={content} category={resolved.product.category} />
      <DetailsActions
        resolved={resolved}
        readAll={readAll}
        sectionJump={isLargeText && sectionJump}
      />
      {takeLines(content.sections, lineCount).map((section, index) => (
        <SectionView
          key={section.id}
          section={section}
          isBeingRead={index === readAll.sectionIndex}
          headingRef={getHeadingRef(index)}
        />
      ))}
      <IconLine icon={Globe} tone="secondaryText" text={content.source} />
    </Screen>
  );
}
