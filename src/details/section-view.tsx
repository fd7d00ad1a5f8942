import Volume2 from "lucide-react-native/icons/volume-2";
import { memo, type Ref } from "react";
import { View, type Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Decoration } from "@/components/ui/decoration";
import { Icon } from "@/components/ui/icon";
import { useIsLargeText } from "@/styles/use-large-text";
import { getLineText, type DisplayedSection, type SectionLine } from "./displayed-sections";
import { getSectionIcon } from "./section-icons";

interface LineProps {
  line: SectionLine;
  language: string;
}

function LineView({ line, language }: LineProps) {
  const isLargeText = useIsLargeText();
  switch (line.kind) {
    case "paragraph":
      return <AppText language={language}>{line.text}</AppText>;
    case "warning":
      return <Banner severity="warning" text={line.text} />;
    case "item":
      return (
        <View style={styles.item}>
          <AppText aria-hidden tone="accent" style={styles.bullet}>
            •
          </AppText>
          <AppText language={language}>{line.text}</AppText>
        </View>
      );
    case "row":
      return (
        <View
          accessible
          role="group"
          accessibilityLabel={getLineText(line)}
          accessibilityLanguage={language}
          style={isLargeText ? styles.stackedTableRow : styles.tableRow}
        >
          <AppText language={language} tone="secondaryText">
            {line.label}
          </AppText>
          <AppText language={language} variant="strong">
            {line.value}
          </AppText>
        </View>
      );
  }
}

const SectionBody = memo(function SectionBody({ section }: { section: DisplayedSection }) {
  const { lines, language } = section;
  const views = lines.map((line, index) => (
    // oxlint-disable-next-line react/no-array-index-key -- Lines have no id, and keep their order.
    <LineView key={index} line={line} language={language} />
  ));
  return lines.some(({ kind }) => kind === "row") ? <Card>{views}</Card> : views;
});

interface SectionViewProps {
  section: DisplayedSection;
  isBeingRead: boolean;
  headingRef: Ref<Text>;
}

export const SectionView = memo(function SectionView(props: SectionViewProps) {
  const { section, isBeingRead, headingRef } = props;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      {isBeingRead && <Decoration style={styles.readingBar} />}
      <View style={styles.header}>
        {!isLargeText && (
          <Icon icon={isBeingRead ? Volume2 : getSectionIcon(section.key)} tone="accent" />
        )}
        <AppText
          ref={headingRef}
          role="heading"
          variant="heading"
          language={section.title.language}
        >
          {section.title.text}
        </AppText>
      </View>
      <SectionBody section={section} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  section: {
    gap: theme.spacing.md,
    paddingTop: theme.spacing.lg,
    borderTopWidth: theme.sizes.divider,
    borderTopColor: theme.colors.divider,
  },
  // In the page margin, so that it moves no text.
  readingBar: {
    position: "absolute",
    top: theme.spacing.lg,
    bottom: 0,
    left: -theme.spacing.md,
    width: theme.spacing.xs,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.accent,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.md,
  },
  item: { flexDirection: "row", gap: theme.spacing.md },
  bullet: { flexShrink: 0, fontWeight: "900" },
  tableRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  stackedTableRow: { padding: theme.spacing.md },
}));
