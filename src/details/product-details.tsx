import { useDeferredValue, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView, Text, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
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
  const scrollRef = useRef<ScrollView>(null);
  const scrollContentRef = useRef<View>(null);
  const getHeadingRef = useElementRefs<number, Text>();
  const moveFocus = useMoveFocus();

  const content = useMemo(
    () => createDetailsContent(resolved, { i18n, allergenAlerts, origin, now: clock.getDate() }),
    [resolved, i18n, allergenAlerts, origin, clock],
  );
  const lineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);
  const readAll = useReadAll(content, resolved.changes);

  useEffect(() => {
    if (hasChanges(resolved.changes)) void history.markChangesSeen(resolved.code.codeId);
  }, [history, resolved]);

  function jumpToSection(sectionIndex: number) {
    const headingRef = getHeadingRef(sectionIndex);
    moveFocus(headingRef);
    if (scrollContentRef.current === null) return;
    headingRef.current?.measureLayout(scrollContentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: top - SPACING.md, animated: !isReduceMotionEnabled });
    });
  }

  return (
    <Screen
      title={content.name.text}
      titleLanguage={content.name.language}
      topBarAction={
        content.sections.length > 1 && (
          <SectionJump sections={content.sections} onJump={jumpToSection} />
        )
      }
      scrollRef={scrollRef}
      scrollContentRef={scrollContentRef}
    >
      <ProductOverview content={content} category={resolved.product.category} />
      <DetailsActions resolved={resolved} readAll={readAll} />
      {takeLines(content.sections, lineCount).map((section, index) => (
        <SectionView
          key={section.id}
          section={section}
          isBeingRead={index === readAll.sectionIndex}
          headingRef={getHeadingRef(index)}
        />
      ))}
      <AppText tone="secondaryText">{content.source}</AppText>
    </Screen>
  );
}
